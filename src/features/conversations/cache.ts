import type { QueryClient } from '@tanstack/react-query';

import type {
  ContactResponse,
  ConversationResponse,
  InboxFilter,
  MessageResponse,
} from '@/api/generated';
import { getLatestContact } from '@/features/contacts/sync';
import { createNewestFirstComparator } from '@/lib/ordering';
import { refetchCachedQueries, setVersionedItem, updateCachedQueries } from '@/sync/cacheUpdates';
import { mapPagedItems, upsertPagedItem, type PagedData } from '@/sync/pagedQuery';

import { conversationKeys, unreadConversationCountQuery } from './queries';

const compareConversations = createNewestFirstComparator<ConversationResponse>(
  (item) => item.lastMessageAt,
);
const compareMessages = createNewestFirstComparator<MessageResponse>((item) => item.occurredAt);

export const FILTER_PREDICATES: Record<
  InboxFilter,
  (conversation: ConversationResponse) => boolean
> = {
  all: () => true,
  unread: ({ unreadCount }) => unreadCount > 0,
  scheduled: ({ nextScheduledFor }) => nextScheduledFor !== null,
  opted_out: ({ contacts }) => contacts.some((contact) => contact.optedOut),
};

export function cacheConversation(
  queryClient: QueryClient,
  conversation: ConversationResponse,
): void {
  if (!setVersionedItem(queryClient, [...conversationKeys.details, conversation.id], conversation))
    return;
  const isInInbox = !conversation.deletedAt && conversation.lastMessageAt !== null;
  updateCachedQueries<PagedData<ConversationResponse>>(
    queryClient,
    conversationKeys.inboxes,
    (data, [, filter]) => {
      const isListed = isInInbox && FILTER_PREDICATES[filter as InboxFilter](conversation);
      return upsertPagedItem(data, conversation, compareConversations, isListed);
    },
  );
  refetchCachedQueries(queryClient, conversationKeys.searches);
  refetchCachedQueries(queryClient, unreadConversationCountQuery.queryKey);
}

export function cacheMessage(queryClient: QueryClient, message: MessageResponse): void {
  updateCachedQueries<PagedData<MessageResponse>>(
    queryClient,
    [...conversationKeys.messages, message.conversationId],
    (data) => upsertPagedItem(data, message, compareMessages),
  );
}

export function cacheParticipant(queryClient: QueryClient, contact: ContactResponse): void {
  const replaceContact = (conversation: ConversationResponse) =>
    conversation.participantContactIds.includes(contact.id)
      ? {
          ...conversation,
          contacts: conversation.contacts.map((item) => getLatestContact(item, contact)),
        }
      : conversation;
  updateCachedQueries(queryClient, conversationKeys.details, replaceContact);
  updateCachedQueries<PagedData<ConversationResponse>>(
    queryClient,
    conversationKeys.inboxes,
    (data) => mapPagedItems(data, replaceContact),
  );
}
