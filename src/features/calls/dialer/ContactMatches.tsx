import { useInfiniteQuery } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ContactRow } from '@/features/contacts/ContactRow';
import { createContactListQuery } from '@/features/contacts/queries';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { spacing } from '@/theme/tokens';

import { usePlaceCall } from '../usePlaceCall';

/** The contacts whose number contains the dialed digits. Pressing one calls it. */
export function ContactMatches({ dialedNumber }: { dialedNumber: string }) {
  const digits = dialedNumber.replace(/\D/g, '');
  const contactsQuery = useInfiniteQuery(createContactListQuery(useDebouncedValue(digits)));
  const { placeCall } = usePlaceCall();
  // The results lag behind the keys, and a press must never call a contact who no longer matches.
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
          onPress={() => placeCall({ name: contact.name, phone: contact.phone })}
        />
      )}
      emptyState={
        <Text variant="secondary" color="textSecondary" align="center" style={styles.empty}>
          {digits ? 'No matching contacts' : 'Your contacts will appear here'}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xl } });
