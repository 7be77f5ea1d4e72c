import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatMessageResponse } from '@/api/generated';
import { MessageAttachments } from '@/components/common/media/MessageAttachments';
import { createCopyItem, createDeleteEntryItem } from '@/components/common/messages/menuItems';
import { MessageBubble, MessageTime } from '@/components/common/messages/MessageBubble';
import { OutboxStatus } from '@/components/common/messages/OutboxStatus';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, StatusLabel } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/dialogs';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useDraft } from '@/sync/drafts';
import type { OutboxEntry } from '@/sync/outbox';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { getTeammateName, useDirectory } from '../directory';
import { getThreadHref } from '../navigation';
import type { TeamMessagePayload } from '../outbox';
import { useUnsentStatus } from '../unsentStatus';
import { ReactionButtons } from './Reactions';
import { useHasNewReplies } from './readState';
import { useMessageActions } from './useMessageActions';

const AVATAR_SIZE = 32;

interface TeamMessageProps {
  message: ChatMessageResponse;
  isInThread: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  seenSequence: number;
  onEdit(message: ChatMessageResponse): void;
}

export const TeamMessage = memo(function TeamMessage({
  message,
  isInThread,
  isFirstInGroup,
  isLastInGroup,
  seenSequence,
  onEdit,
}: TeamMessageProps) {
  const directory = useDirectory();
  const { openMenu, toggleReaction } = useMessageActions(message, { isInThread, onEdit });
  const isOwn = message.authorId === directory.currentUserId;
  const authorName = getTeammateName(directory, message.authorId);
  const isDeleted = message.deletedAt !== null;
  const variant = isDeleted ? 'outlined' : isOwn ? 'tinted' : 'muted';
  const isEdited = message.editedAt !== null && !isDeleted;
  const hasUnsentReplies = useUnsentStatus('parentId', message.id) !== null;
  const hasDraftReply = useDraft(message.id).trim() !== '';
  const hasThreadLink =
    !isInThread && (message.replyCount > 0 || hasUnsentReplies || hasDraftReply);
  const footer = (isEdited || hasThreadLink || message.reactions.length > 0) && (
    <>
      <ReactionButtons reactions={message.reactions} onToggle={toggleReaction} />
      {hasThreadLink && (
        <ThreadLink root={message} seenSequence={seenSequence} hasDraft={hasDraftReply} />
      )}
      {isEdited && <StatusLabel label="Edited" />}
    </>
  );
  return (
    <>
      <View style={styles.message}>
        {!isOwn && (
          <View style={styles.avatar}>
            {isFirstInGroup && <Avatar name={authorName} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={styles.content}>
          <MessageBubble
            body={isDeleted ? 'Message deleted' : message.body}
            isOwn={isOwn}
            variant={variant}
            highlights={message.mentions.map(({ text }) => text)}
            attachments={
              <MessageAttachments
                attachments={message.attachments}
                variant={variant}
                onOpenMenu={openMenu}
              />
            }
            isLastInGroup={isLastInGroup}
            header={
              isFirstInGroup && (
                <Byline name={isOwn ? 'You' : authorName} sentAt={message.createdAt} />
              )
            }
            footer={footer}
            onOpenMenu={openMenu}
          />
        </View>
      </View>
      {isInThread && !message.parentId && <ReplyDivider replyCount={message.replyCount} />}
    </>
  );
});

export function UnsentTeamMessage({ entry }: { entry: OutboxEntry<TeamMessagePayload> }) {
  const { body } = entry.payload;
  const openMenu = () => showMenu('Message', [createCopyItem(body), createDeleteEntryItem(entry)]);
  return (
    <MessageBubble
      body={body}
      isOwn
      variant="tinted"
      isLastInGroup
      footer={<OutboxStatus entry={entry} />}
      attachments={
        <MessageAttachments
          attachments={entry.attachments}
          variant="tinted"
          onOpenMenu={openMenu}
        />
      }
      onOpenMenu={openMenu}
    />
  );
}

function Byline({ name, sentAt }: { name: string; sentAt: string }) {
  return (
    <Row style={styles.byline}>
      <Text variant="caption" font="semibold" style={styles.shrinking}>
        {name}
      </Text>
      <MessageTime>{formatTime(sentAt)}</MessageTime>
    </Row>
  );
}

interface ThreadLinkProps {
  root: ChatMessageResponse;
  seenSequence: number;
  hasDraft: boolean;
}

function ThreadLink({ root, seenSequence, hasDraft }: ThreadLinkProps) {
  const hasNewReplies = useHasNewReplies(root.id, root.lastReplySequence, seenSequence);
  const unsentStatus = useUnsentStatus('parentId', root.id);
  const label = root.replyCount > 0 ? formatCount(root.replyCount, 'reply', 'replies') : 'Thread';
  return (
    <Touchable
      hitSlop={spacing.sm}
      onPress={() => router.push(getThreadHref(root.chatId, root.id))}
      style={styles.threadLink}
    >
      <StatusLabel icon={MessagesSquare} color="accentInfo" label={label} />
      {hasNewReplies && <Badge color="accentInfo" label="New" />}
      {hasDraft && <Badge icon={PenLine} color="accentWarning" label="Draft" />}
      {unsentStatus && <Badge {...unsentStatus} />}
    </Touchable>
  );
}

function ReplyDivider({ replyCount }: { replyCount: number }) {
  const colors = useColors();
  const label = replyCount > 0 ? formatCount(replyCount, 'reply', 'replies') : 'No replies yet';
  return (
    <View style={styles.divider}>
      <StatusLabel label={label} />
      <View style={[styles.dividerLine, { backgroundColor: colors.separator }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  content: { flex: 1 },
  byline: { maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  threadLink: {
    flexShrink: 1,
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: 28,
  },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  dividerLine: { flex: 1, height: 1 },
});
