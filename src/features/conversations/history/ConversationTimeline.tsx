import { useInfiniteQuery } from '@tanstack/react-query';
import MessageSquare from 'lucide-react-native/icons/message-square';

import type { ConversationResponse } from '@/api/generated';
import { Timeline } from '@/components/common/messages/Timeline';
import { EmptyState } from '@/components/ui/placeholders';
import { useOutboxEntries } from '@/sync/outbox';

import { clientMessageKind } from '../outbox';
import { createMessagesQuery } from '../queries';
import { ClientMessage, UnsentMessage } from './ClientMessage';
import { buildHistoryItems } from './historyItems';
import { useReadMarker } from './useReadMarker';

export function ConversationTimeline({ conversation }: { conversation: ConversationResponse }) {
  const messagesQuery = useInfiniteQuery(createMessagesQuery(conversation.id));
  const entries = useOutboxEntries(clientMessageKind, conversation.id);
  const firstUnreadId = useReadMarker(conversation, messagesQuery.data);
  return (
    <Timeline
      query={messagesQuery}
      items={buildHistoryItems(messagesQuery.data ?? [], entries)}
      firstUnreadId={firstUnreadId}
      lastSentId={entries.at(-1)?.id}
      emptyState={
        <EmptyState
          icon={MessageSquare}
          title="No messages yet"
          description="Everything you send and receive here is archived for your firm."
        />
      }
      renderRow={({ item, isLastInGroup }) =>
        item.type === 'unsent' ? (
          <UnsentMessage entry={item.entry} />
        ) : (
          <ClientMessage message={item.message} isLastInGroup={isLastInGroup} />
        )
      }
    />
  );
}
