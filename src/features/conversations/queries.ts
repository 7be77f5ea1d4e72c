import { keepPreviousData, queryOptions, type QueryClient } from '@tanstack/react-query';

import {
  getConversation,
  getUnreadConversationCount,
  listConversations,
  listMessages,
  type ConversationResponse,
  type InboxFilter,
} from '@/api/generated';
import { createPagedQuery, flattenPages, TEMPORARY_QUERY, type PagedData } from '@/sync/pagedQuery';

export const conversationKeys = {
  /** Followed by the InboxFilter. Events update these lists in place. */
  inboxes: ['inbox'],
  /** Lists that only the server can compute. Events refetch them. */
  searches: ['conversationSearch'],
  details: ['conversation'],
  messages: ['messages'],
};

export function createInboxQuery(filter: InboxFilter, search: string) {
  const queryKey = search
    ? [...conversationKeys.searches, filter, search]
    : [...conversationKeys.inboxes, filter];
  return {
    ...createPagedQuery(queryKey, (cursor, signal) =>
      listConversations({ query: { cursor, filter, search }, signal }),
    ),
    ...(search ? { ...TEMPORARY_QUERY, placeholderData: keepPreviousData } : {}),
  };
}

export const unreadConversationCountQuery = queryOptions({
  queryKey: ['unreadConversationCount'],
  queryFn: ({ signal }) => getUnreadConversationCount({ signal }),
});

export function createConversationQuery(queryClient: QueryClient, conversationId: string) {
  return queryOptions({
    queryKey: [...conversationKeys.details, conversationId],
    queryFn: ({ signal }) => getConversation({ path: { conversation_id: conversationId }, signal }),
    // The Inbox's copy opens the screen at once, also offline.
    initialData: () => listCachedConversations(queryClient).find(({ id }) => id === conversationId),
    initialDataUpdatedAt: 0,
  });
}

export function createMessagesQuery(conversationId: string) {
  return createPagedQuery([...conversationKeys.messages, conversationId], (cursor, signal) =>
    listMessages({ path: { conversation_id: conversationId }, query: { cursor }, signal }),
  );
}

export function listCachedConversations(queryClient: QueryClient): ConversationResponse[] {
  return queryClient
    .getQueriesData<PagedData<ConversationResponse>>({ queryKey: conversationKeys.inboxes })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}
