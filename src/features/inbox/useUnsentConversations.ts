import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import type { ConversationResponse } from '@/api/generated';
import { createConversationQuery } from '@/features/conversations/queries';
import { draftStore } from '@/sync/drafts';
import { outboxStore } from '@/sync/outbox';

/**
 * Returns the cached conversations whose first message is still a draft or in the outbox. The
 * server lists a conversation only once it has a message.
 */
export function useUnsentConversations(): ConversationResponse[] {
  const queryClient = useQueryClient();
  const draftThreadIds = draftStore.useState(useShallow((drafts) => Object.keys(drafts)));
  const outboxThreadIds = outboxStore.useState(
    useShallow((entries) => entries.map(({ threadId }) => threadId)),
  );
  const queries = [...new Set([...outboxThreadIds, ...draftThreadIds])].map((threadId) => ({
    ...createConversationQuery(queryClient, threadId),
    // Never fetched, because `threadId` can also be the id of a team chat.
    enabled: false,
  }));
  return useQueries({ queries }).flatMap(({ data }) =>
    data && !data.lastMessageAt && !data.deletedAt ? [data] : [],
  );
}
