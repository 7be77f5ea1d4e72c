import Flag from 'lucide-react-native/icons/flag';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet, View } from 'react-native';

import type { ContextMessageResponse, ReviewResponse } from '@/api/generated';
import { getBubbleSurface, getBubbleTextColor } from '@/components/common/messages/bubbleStyle';
import { MessageTime } from '@/components/common/messages/MessageBubble';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatDayAndTime } from '@/lib/dates';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useMemberNames } from '../useMemberNames';
import { getParties } from './labels';

/** The flagged message among its neighbors, with the advisor's on the right. */
export function MessageContext({
  review: { flaggedMessage, context },
}: {
  review: ReviewResponse;
}) {
  const getMemberName = useMemberNames();
  const { sender, recipient } = getParties(flaggedMessage, getMemberName(flaggedMessage.advisorId));
  return (
    <Card>
      <Text role="heading" font="medium">
        {sender} to {recipient}
      </Text>
      {context.map((message) => (
        <ContextMessage
          key={message.id}
          message={message}
          terms={message.isFlagged ? flaggedMessage.terms : []}
        />
      ))}
    </Card>
  );
}

function ContextMessage({ message, terms }: { message: ContextMessageResponse; terms: string[] }) {
  const colors = useColors();
  const variant = message.isFlagged ? 'strong' : 'muted';
  const alignment = message.isInbound ? 'flex-start' : 'flex-end';
  return (
    <Column gap="xs" style={{ alignItems: alignment }}>
      {message.body !== '' && (
        <View style={[styles.bubble, getBubbleSurface(variant, colors)]}>
          <Text selectable color={getBubbleTextColor(variant)}>
            {message.body}
          </Text>
        </View>
      )}
      <Row justify={alignment} style={styles.footer}>
        <MessageTime>
          {`${message.isInbound ? 'Received' : 'Sent'} ${formatDayAndTime(message.occurredAt)}`}
        </MessageTime>
        {message.attachmentNames.map((name, index) => (
          <StatusLabel key={index} icon={Paperclip} label={name} />
        ))}
        {terms.map((term) => (
          <Badge key={term} icon={Flag} color="accentWarning" label={term} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', padding: spacing.md, paddingVertical: 9, borderRadius: radius.card },
  footer: { maxWidth: '100%' },
});
