import { useInfiniteQuery } from '@tanstack/react-query';

import type { ConversationResponse, InboxFilter } from '@/api/generated';
import { matchesContact } from '@/features/contacts/useContactSearch';
import { FILTER_PREDICATES } from '@/features/conversations/cache';
import { createInboxQuery } from '@/features/conversations/queries';
import { matchesSearch } from '@/lib/text';
import { useIsOffline } from '@/sync/connection';

import { useUnsentConversations } from './useUnsentConversations';

/** Filters and searches on the server, or among the cached conversations while offline. */
export function useInboxConversations(filter: InboxFilter, search: string) {
  const isOffline = useIsOffline();
  const query = useInfiniteQuery(
    isOffline ? createInboxQuery('all', '') : createInboxQuery(filter, search),
  );
  const isMatch = (conversation: ConversationResponse) =>
    FILTER_PREDICATES[filter](conversation) && matchesConversation(conversation, search);
  const listedConversations = isOffline ? query.data?.filter(isMatch) : query.data;
  const unsentConversations = useUnsentConversations().filter(
    (conversation) =>
      isMatch(conversation) && !listedConversations?.some(({ id }) => id === conversation.id),
  );
  return {
    query,
    conversations: listedConversations && [...unsentConversations, ...listedConversations],
  };
}

function matchesConversation(conversation: ConversationResponse, search: string): boolean {
  return (
    conversation.contacts.some((contact) => matchesContact(contact, search)) ||
    matchesSearch(conversation.lastMessagePreview, search)
  );
}
