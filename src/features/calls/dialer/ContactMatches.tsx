import { useInfiniteQuery } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ContactRow } from '@/features/contacts/ContactRow';
import { createContactListQuery } from '@/features/contacts/queries';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { CallParty } from '@/services/systemCalls';
import { spacing } from '@/theme/tokens';

interface ContactMatchesProps {
  search: string;
  onCall(party: CallParty): void;
}

/** The contacts whose name or number contains `search`. Pressing one calls it. */
export function ContactMatches({ search, onCall }: ContactMatchesProps) {
  const contactsQuery = useInfiniteQuery(createContactListQuery(useDebouncedValue(search)));
  // The results lag behind the keys, and a press must never call a number that no longer matches.
  const digits = /^\d+$/.test(search) ? search : '';
  const contacts = contactsQuery.data?.filter(({ phone }) => phone.includes(digits));
  return (
    <PagedList
      query={contactsQuery}
      items={contacts}
      renderItem={({ item: contact }) => (
        <ContactRow
          contact={contact}
          footer={undefined}
          trailing={<Icon icon={Phone} size={18} color="textSecondary" />}
          accessibilityHint="Calls this contact"
          onPress={() => onCall({ name: contact.name, phone: contact.phone })}
        />
      )}
      emptyState={
        <Text variant="secondary" color="textSecondary" align="center" style={styles.empty}>
          {search ? 'No matching contacts' : 'Your contacts will appear here'}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xl } });
