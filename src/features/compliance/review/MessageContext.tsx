import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import {
  createReviewAttachmentLink,
  type ContextMessageResponse,
  type ReviewResponse,
} from '@/api/generated';
import { MediaLinkContext } from '@/components/common/media/attachment';
import { MessageAttachments } from '@/components/common/media/MessageAttachments';
import { getBubbleSurface, getBubbleTextColor } from '@/components/common/messages/bubbleStyle';
import { MessageTime } from '@/components/common/messages/MessageBubble';
import { Badge } from '@/components/ui/Badge';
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
  const createLink = (mediaId: string) =>
    createReviewAttachmentLink({
      path: { flagged_message_id: flaggedMessage.id },
      body: { mediaId },
    });
  return (
    <Card>
      <Text role="heading" font="medium">
        {sender} to {recipient}
      </Text>
      <MediaLinkContext value={createLink}>
        {context.map((message) => (
          <ContextMessage
            key={message.id}
            message={message}
            terms={message.isFlagged ? flaggedMessage.terms : []}
          />
        ))}
      </MediaLinkContext>
    </Card>
  );
}

function ContextMessage({ message, terms }: { message: ContextMessageResponse; terms: string[] }) {
  const colors = useColors();
  const variant = message.isFlagged ? 'strong' : 'muted';
  const alignment = message.isInbound ? 'flex-start' : 'flex-end';
  return (
    <Column gap="xs" style={{ alignItems: alignment }}>
      <MessageAttachments attachments={message.attachments} variant={variant} />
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
