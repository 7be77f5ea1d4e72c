import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';

import type { ChatMessageResponse, ChatResponse } from '@/api/generated';
import { ThreadLayout } from '@/components/common/messages/ThreadLayout';
import { Timeline } from '@/components/common/messages/Timeline';
import type { PagedQuery } from '@/components/common/PagedList';
import { EmptyState } from '@/components/ui/placeholders';
import { useCurrentUserId } from '@/features/account/queries';
import { useOutboxEntries } from '@/sync/outbox';

import { teamMessageKind } from '../outbox';
import { EditComposer } from './EditComposer';
import { TeamComposer } from './TeamComposer';
import { TeamMessage, UnsentTeamMessage } from './TeamMessage';
import { buildTimelineItems } from './timelineItems';

interface TeamConversationProps {
  chat: ChatResponse;
  /** The thread's root message, or null for the chat itself. */
  rootId: string | null;
  query: PagedQuery;
  /** Newest first. */
  messages: readonly ChatMessageResponse[];
  /** Later messages are new to the user. */
  seenSequence: number;
  /** Shown above the composer. */
  notice?: ReactNode;
  autoFocus?: boolean;
}

/** The messages and composer of a chat or a thread. */
export function TeamConversation({
  chat,
  rootId,
  query,
  messages,
  seenSequence,
  notice,
  autoFocus,
}: TeamConversationProps) {
  const currentUserId = useCurrentUserId();
  const entries = useOutboxEntries(teamMessageKind, rootId ?? chat.id);
  const [editedMessage, setEditedMessage] = useState<ChatMessageResponse | null>(null);
  const [sequenceAtOpen] = useState(chat.lastSequence);
  const unreadMessages = messages.filter(
    ({ sequence, authorId }) =>
      sequence > seenSequence && sequence <= sequenceAtOpen && authorId !== currentUserId,
  );
  const timeline = (
    <Timeline
      query={query}
      items={buildTimelineItems(messages, entries)}
      firstUnreadId={unreadMessages.at(-1)?.id}
      lastSentId={entries.at(-1)?.id}
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          title="No messages yet"
          description="Clients never see this chat. Your firm archives it."
        />
      }
      renderRow={({ item, isFirstInGroup, isLastInGroup }) =>
        item.type === 'unsent' ? (
          <UnsentTeamMessage entry={item.entry} />
        ) : (
          <TeamMessage
            message={item.message}
            isInThread={rootId !== null}
            isFirstInGroup={isFirstInGroup}
            isLastInGroup={isLastInGroup}
            seenSequence={seenSequence}
            onEdit={setEditedMessage}
          />
        )
      }
    />
  );
  return (
    <ThreadLayout timeline={timeline}>
      {notice}
      {editedMessage ? (
        <EditComposer
          key={editedMessage.id}
          message={editedMessage}
          onClose={() => setEditedMessage(null)}
        />
      ) : (
        <TeamComposer chat={chat} rootId={rootId} autoFocus={autoFocus} />
      )}
    </ThreadLayout>
  );
}
