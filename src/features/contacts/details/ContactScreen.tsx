import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';

import { getEditContactHref } from '../navigation';
import { createContactQuery } from '../queries';
import { ConsentHistory } from './ConsentHistory';
import { ConsentSection } from './ConsentSection';
import { ContactConversations } from './ContactConversations';
import { ContactFields } from './ContactFields';
import { ContactSummary } from './ContactSummary';

export function ContactScreen({ contactId }: { contactId: string }) {
  const contactQuery = useQuery(createContactQuery(useQueryClient(), contactId));
  const editButton = contactQuery.data && (
    <IconButton
      icon={Pencil}
      label="Edit contact"
      onPress={() => router.push(getEditContactHref(contactId))}
    />
  );
  return (
    <ScrollScreen header={<StackHeader title="Contact" actions={editButton} />}>
      <QueryContent query={contactQuery}>
        {(contact) => (
          <>
            <ContactSummary contact={contact} />
            <ContactFields contact={contact} />
            <ContactConversations contactId={contactId} />
            <ConsentSection contact={contact} />
            <ConsentHistory contactId={contactId} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
