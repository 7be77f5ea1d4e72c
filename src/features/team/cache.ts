/**
 * A chat's `version` orders every change to it, so a change applies only to an older copy. That
 * makes each update idempotent, and safe in any order with responses.
 */
import type { QueryClient } from '@tanstack/react-query';

import type { ChatMessageResponse, ChatResponse, ChatSummary } from '@/api/generated';
import { refetchCachedQueries, updateCachedQueries } from '@/sync/cacheUpdates';
import type { ServerEvent } from '@/sync/eventSocket';
import { upsertPagedItem, type PagedData } from '@/sync/pagedQuery';

import { chatKeys, chatsQuery } from './queries';

export function applyChatEvent(
  queryClient: QueryClient,
  event: ServerEvent,
  currentUserId: string | undefined,
): void {
  switch (event.type) {
    case 'chat.message':
      cacheChatMessage(queryClient, event.message);
      return updateChat(queryClient, event.chat, event.message.authorId === currentUserId ? 0 : 1);
    case 'chat.message_updated':
      cacheChatMessage(queryClient, event.message);
      return refetchCachedQueries(queryClient, chatKeys.messageSearches);
    case 'chat.updated':
    case 'chat.read':
      return updateChat(queryClient, event.chat);
    case 'chat.membership':
      return addChat(queryClient, event.chat);
    case 'chat.removed':
      return removeChat(queryClient, event.chatId, event.version);
  }
}

export function addChat(queryClient: QueryClient, chat: ChatResponse): void {
  updateChats(queryClient, (chats) =>
    chats.some(({ id }) => id === chat.id) ? chats : [...chats, chat],
  );
  updateChat(queryClient, chat);
}

/** Adds no chat, because a response can arrive after the event that removed the user. */
export function updateChat(
  queryClient: QueryClient,
  change: ChatSummary,
  addedUnreadCount = 0,
): void {
  updateChats(queryClient, (chats) =>
    chats.map((chat) =>
      chat.id === change.id && chat.version < change.version
        ? { ...chat, unreadCount: chat.unreadCount + addedUnreadCount, ...change }
        : chat,
    ),
  );
}

export function cacheChatMessage(queryClient: QueryClient, message: ChatMessageResponse): void {
  updateCachedQueries<PagedData<ChatMessageResponse>>(
    queryClient,
    chatKeys.getTimeline(message.chatId, message.parentId),
    (data) => upsertPagedItem(data, message, (first, second) => second.sequence - first.sequence),
  );
  updateCachedQueries<ChatMessageResponse>(
    queryClient,
    chatKeys.getMessage(message.chatId, message.id),
    (cachedMessage) => (cachedMessage.version < message.version ? message : cachedMessage),
  );
}

function removeChat(queryClient: QueryClient, chatId: string, version: number): void {
  updateChats(queryClient, (chats) =>
    chats.filter((chat) => chat.id !== chatId || chat.version > version),
  );
  queryClient.removeQueries({ queryKey: chatKeys.getContent(chatId) });
  refetchCachedQueries(queryClient, chatKeys.messageSearches);
}

function updateChats(
  queryClient: QueryClient,
  update: (chats: ChatResponse[]) => ChatResponse[],
): void {
  updateCachedQueries(queryClient, chatsQuery.queryKey, update);
}
