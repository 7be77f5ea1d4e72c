import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';

import type { ContactResponse } from '@/api/generated';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';

import { getContactName } from './contactName';
import { ContactRow } from './ContactRow';
import { getContactHref } from './navigation';
import { blockedContactsQuery } from './queries';
import { describeUnblocking, useConsentActions } from './useConsentActions';

export function BlockedContactsScreen() {
  const contactsQuery = useInfiniteQuery(blockedContactsQuery);
  const { removeBlock } = useConsentActions();
  const openMenu = (contact: ContactResponse) =>
    showMenu(getContactName(contact), [
      {
        label: 'Unblock',
        icon: ShieldCheck,
        description: describeUnblocking(contact),
        onPress: () => removeBlock(contact),
      },
      { label: 'View contact', icon: User, onPress: () => router.push(getContactHref(contact.id)) },
    ]);
  const subtitle = <StatusLabel label="Their calls and texts don’t reach you" />;
  return (
    <Screen header={<StackHeader title="Blocked contacts" subtitle={subtitle} hasSeparator />}>
      <PagedList
        query={contactsQuery}
        items={contactsQuery.data}
        renderItem={({ item }) => <ContactRow contact={item} onPress={() => openMenu(item)} />}
        emptyState={
          <EmptyState
            icon={ShieldBan}
            title="No blocked contacts"
            description="Block someone from their details, or by swiping their conversation in the Inbox."
          />
        }
      />
    </Screen>
  );
}
