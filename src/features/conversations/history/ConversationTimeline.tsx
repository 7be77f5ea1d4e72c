import { useInfiniteQuery } from '@tanstack/react-query';
import MessageSquare from 'lucide-react-native/icons/message-square';

import type { ConversationResponse } from '@/api/generated';
import { Timeline } from '@/components/common/messages/Timeline';
import { EmptyState } from '@/components/ui/placeholders';
import { ConversationCall, useConversationCalls } from '@/features/calls/history/ConversationCall';
import { useOutboxEntries } from '@/sync/outbox';

import { clientMessageKind } from '../outbox';
import { createMessagesQuery } from '../queries';
import { ClientMessage } from './ClientMessage';
import { buildHistoryItems } from './historyItems';
import { UnsentMessage } from './UnsentMessage';
import { useReadMarker } from './useReadMarker';

export function ConversationTimeline({ conversation }: { conversation: ConversationResponse }) {
  const messagesQuery = useInfiniteQuery(createMessagesQuery(conversation.id));
  const entries = useOutboxEntries(clientMessageKind, conversation.id);
  const firstUnreadId = useReadMarker(conversation, messagesQuery.data);
  const calls = useConversationCalls(conversation, messagesQuery);
  return (
    <Timeline
      query={messagesQuery}
      items={buildHistoryItems(messagesQuery.data ?? [], entries, calls)}
      firstUnreadId={firstUnreadId}
      lastSentId={entries.at(-1)?.id}
      emptyState={
        <EmptyState
          icon={MessageSquare}
          title="No messages yet"
          description="Everything you send and receive here is archived for your firm."
        />
      }
      renderRow={({ item, isFirstInGroup, isLastInGroup }) => {
        if (item.type === 'call') return <ConversationCall call={item.call} />;
        if (item.type === 'unsent') return <UnsentMessage entry={item.entry} />;
        return (
          <ClientMessage
            message={item.message}
            contacts={conversation.contacts}
            isFirstInGroup={isFirstInGroup}
            isLastInGroup={isLastInGroup}
          />
        );
      }}
    />
  );
}
