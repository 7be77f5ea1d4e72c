import { keepPreviousData, queryOptions, type QueryClient } from '@tanstack/react-query';

import {
  getChatMessage,
  listChannels,
  listChatMessages,
  listChatReplies,
  listChats,
  searchChatMessages,
  type ChatMessageResponse,
  type ChatResponse,
} from '@/api/generated';
import {
  createPagedQuery,
  fetchAllPages,
  flattenPages,
  TEMPORARY_QUERY,
  type PagedData,
} from '@/sync/pagedQuery';

export const chatKeys = {
  /** The prefix of everything cached about one chat. */
  getContent: (chatId: string) => ['chat', chatId],
  getMessage: (chatId: string, messageId: string) => ['chat', chatId, 'message', messageId],
  getTimeline: (chatId: string, rootId: string | null) => ['chat', chatId, 'timeline', rootId],
  messageSearches: ['chatMessageSearch'],
};

/** Every chat of the user, unordered. The server pages by id, so activity cannot move a chat. */
export const chatsQuery = queryOptions({
  queryKey: ['chats'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => listChats({ query: { cursor, limit: 200 }, signal })),
});

export const unreadChatMessageCountQuery = {
  ...chatsQuery,
  select: (chats: ChatResponse[]) => chats.reduce((total, chat) => total + chat.unreadCount, 0),
};

/** One chat out of `chatsQuery`, or null if the user is not in it. */
export function createChatQuery(chatId: string) {
  return {
    ...chatsQuery,
    select: (chats: ChatResponse[]) => chats.find(({ id }) => id === chatId) ?? null,
  };
}

/** The replies to `rootId`, or the chat's other messages if it is null. Newest first. */
export function createTimelineQuery(chatId: string, rootId: string | null) {
  return createPagedQuery(chatKeys.getTimeline(chatId, rootId), (cursor, signal) =>
    rootId
      ? listChatReplies({ path: { chat_message_id: rootId }, query: { cursor }, signal })
      : listChatMessages({ path: { chat_id: chatId }, query: { cursor }, signal }),
  );
}

export function createRootMessageQuery(queryClient: QueryClient, chatId: string, rootId: string) {
  return queryOptions({
    queryKey: chatKeys.getMessage(chatId, rootId),
    queryFn: ({ signal }) => getChatMessage({ path: { chat_message_id: rootId }, signal }),
    // The chat's copy opens the thread at once, also offline.
    initialData() {
      const timeline = queryClient.getQueryData<PagedData<ChatMessageResponse>>(
        chatKeys.getTimeline(chatId, null),
      );
      return timeline && flattenPages(timeline).find(({ id }) => id === rootId);
    },
    initialDataUpdatedAt: 0,
  });
}

export function createMessageSearchQuery(search: string) {
  return {
    ...createPagedQuery([...chatKeys.messageSearches, search], (cursor, signal) =>
      searchChatMessages({ query: { cursor, search }, signal }),
    ),
    ...TEMPORARY_QUERY,
    staleTime: 0,
    enabled: search !== '',
  };
}

export function createChannelsQuery(search: string) {
  return {
    ...createPagedQuery(['channels', search], (cursor, signal) =>
      listChannels({ query: { cursor, search }, signal }),
    ),
    ...TEMPORARY_QUERY,
    // No event announces a channel to those who are not in it.
    staleTime: 0,
    placeholderData: keepPreviousData,
  };
}
