import { useInfiniteQuery } from '@tanstack/react-query';

import type { ConversationResponse, InboxFilter } from '@/api/generated';
import { matchesContact } from '@/features/contacts/useContactSearch';
import { FILTER_PREDICATES } from '@/features/conversations/cache';
import { createInboxQuery } from '@/features/conversations/queries';
import { matchesSearch } from '@/lib/text';
import { useIsOffline } from '@/sync/connection';

/** Filters and searches on the server, or among the cached conversations while offline. */
export function useInboxSearch(filter: InboxFilter, search: string) {
  const isOffline = useIsOffline();
  const query = useInfiniteQuery(
    isOffline ? createInboxQuery('all', '') : createInboxQuery(filter, search),
  );
  const conversations = isOffline
    ? query.data?.filter(
        (conversation) =>
          FILTER_PREDICATES[filter](conversation) && matchesConversation(conversation, search),
      )
    : query.data;
  return { query, conversations };
}

function matchesConversation(conversation: ConversationResponse, search: string): boolean {
  return (
    conversation.contacts.some((contact) => matchesContact(contact, search)) ||
    matchesSearch(conversation.lastMessagePreview, search)
  );
}
