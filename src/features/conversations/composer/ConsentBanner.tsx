import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';

import type { ContactResponse } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { getContactName } from '@/features/contacts/contactName';
import { joinNames } from '@/lib/text';
import { spacing } from '@/theme/tokens';

import { canBeMessaged } from '../consent';
import { getShortName } from '../labels';
import { useStartConversation } from '../useStartConversation';

/** For a conversation in which at least one of `contacts` is opted out or blocked. */
export function ConsentBanner({ contacts }: { contacts: ContactResponse[] }) {
  const { mutate: startConversation, isPending } = useStartConversation('replace');
  const unreachableContacts = contacts.filter((contact) => !canBeMessaged(contact));
  const otherContacts = contacts.filter(canBeMessaged);
  const isOptedOut = unreachableContacts.some(({ optedOut }) => optedOut);
  const groupDescription = `This group can’t be texted while it includes ${joinNames(unreachableContacts.map(getContactName))}.`;
  const contactDescription = isOptedOut
    ? 'They can text START to hear from you again.'
    : 'Unblock them in their details to text them.';
  return (
    <Banner
      icon={Ban}
      color="accentDanger"
      title={isOptedOut ? 'Contact opted out.' : 'Contact is blocked.'}
      description={contacts.length > 1 ? groupDescription : contactDescription}
      style={styles.banner}
    >
      {otherContacts.length > 0 && (
        <Row>
          <Chip
            label={
              otherContacts.length > 1
                ? `Start a group without ${joinNames(unreachableContacts.map(getShortName))}`
                : `Text only ${joinNames(otherContacts.map(getShortName))}`
            }
            disabled={isPending}
            onPress={() => startConversation({ phones: otherContacts.map(({ phone }) => phone) })}
          />
        </Row>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md } });
