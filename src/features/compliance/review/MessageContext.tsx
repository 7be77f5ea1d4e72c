import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import type { ContextMessageResponse, FlaggedMessageResponse } from '@/api/generated';
import { MessageAttachments } from '@/components/common/media/MessageAttachments';
import { getBubbleSurface, getBubbleTextColor } from '@/components/common/messages/bubbleStyle';
import { MessageTime } from '@/components/common/messages/MessageBubble';
import { Badge } from '@/components/ui/Badge';
import { Card, Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDayAndTime } from '@/lib/dates';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useMemberNames } from '../useMemberNames';
import { getParties } from './labels';

interface MessageContextProps {
  flagged: FlaggedMessageResponse;
  /** The flagged message among its neighbors, oldest first. */
  context: readonly ContextMessageResponse[];
}

export function FlaggedMessageCard({ flagged, context }: MessageContextProps) {
  const getMemberName = useMemberNames();
  const { sender, recipient } = getParties(flagged, getMemberName(flagged.advisorId));
  const message = context.find(({ isFlagged }) => isFlagged);
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" font="semibold">
          {sender} to {recipient}
        </Text>
        <MessageTime>{formatDayAndTime(flagged.createdAt)}</MessageTime>
      </Column>
      <Text selectable>{flagged.body}</Text>
      <MessageAttachments attachments={message?.attachments} variant="muted" />
      <Row>
        <TermBadges terms={flagged.terms} />
      </Row>
    </Card>
  );
}

export function TermBadges({ terms }: { terms: readonly string[] }) {
  return terms.map((term) => <Badge key={term} icon={Flag} color="accentWarning" label={term} />);
}

/** As in a conversation, the advisor's messages are dark and on the right. */
export function ConversationExcerpt({ context }: Pick<MessageContextProps, 'context'>) {
  return (
    <Column gap="sm">
      <SectionTitle>In the conversation</SectionTitle>
      <Card>
        {context.map((message) => (
          <ContextMessage key={message.id} message={message} />
        ))}
      </Card>
    </Column>
  );
}

function ContextMessage({ message }: { message: ContextMessageResponse }) {
  const colors = useColors();
  const variant = message.isInbound ? 'muted' : 'strong';
  const alignment = message.isInbound ? 'flex-start' : 'flex-end';
  return (
    <Column gap="xs" style={{ alignItems: alignment }}>
      {!message.isFlagged && (
        <MessageAttachments attachments={message.attachments} variant="muted" />
      )}
      {message.body !== '' && (
        <View style={[styles.bubble, getBubbleSurface(variant, colors)]}>
          <Text selectable color={getBubbleTextColor(variant)}>
            {message.body}
          </Text>
        </View>
      )}
      <Row justify={alignment} style={styles.footer}>
        <MessageTime>
          {`${message.isInbound ? 'Received' : 'Sent'} · ${formatDayAndTime(message.occurredAt)}`}
        </MessageTime>
        {message.isFlagged && <Badge icon={Flag} color="accentWarning" label="Flagged" />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', padding: spacing.md, paddingVertical: 9, borderRadius: radius.card },
  footer: { maxWidth: '100%' },
});
