import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import { StyleSheet } from 'react-native';

import type { ContactResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CallButton } from '@/features/calls/CallButton';
import { useStartConversation } from '@/features/conversations/useStartConversation';
import { CrmBadge } from '@/features/crm/CrmBadge';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import { spacing } from '@/theme/tokens';

import { getContactName } from '../contactName';
import { OptedOutBadge } from '../ContactRow';

export function ContactSummary({ contact }: { contact: ContactResponse }) {
  const { mutate: startConversation, isPending } = useStartConversation();
  const phones = [contact.phone];
  return (
    <Card>
      <Column gap="xs" style={styles.identity}>
        <Avatar name={contact.name} size={72} />
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {getContactName(contact)}
        </Text>
        {contact.name ? (
          <Text variant="secondary" font="mono" color="textSecondary" align="center" selectable>
            {formatPhoneNumber(contact.phone)}
          </Text>
        ) : null}
        <Row justify="center">
          <CrmBadge contacts={[contact]} />
          {contact.optedOut && <OptedOutBadge />}
          {contact.blocked && <Badge icon={ShieldBan} color="accentDanger" label="Blocked" />}
        </Row>
      </Column>
      {!contact.blocked && (
        <Row style={styles.actions}>
          <Button
            icon={MessageSquare}
            label="Text"
            variant={contact.optedOut ? 'secondary' : 'primary'}
            disabled={isPending}
            style={styles.action}
            onPress={() => startConversation({ phones })}
          />
          <CallButton
            party={contact}
            label="Call"
            variant={contact.optedOut ? 'primary' : 'secondary'}
            style={styles.action}
          />
          {contact.chatNetworkId ? (
            <Button
              icon={MessageCircle}
              label="Chat"
              variant="secondary"
              disabled={isPending}
              style={styles.action}
              onPress={() => startConversation({ phones, channel: 'chat_network' })}
            />
          ) : null}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.xs },
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1 },
});
