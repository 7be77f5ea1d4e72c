import type { QueryClient } from '@tanstack/react-query';

import type { ContactResponse } from '@/api/generated';
import { refetchCachedQueries, updateCachedQueries } from '@/sync/cacheUpdates';
import { flattenPages, mapPagedItems, type PagedData } from '@/sync/pagedQuery';
import type { SyncModule } from '@/sync/syncEngine';

import { contactKeys } from './queries';

export const contactSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'contact.updated') cacheContact(queryClient, event.contact);
  },
};

/** Returns `update` if it is a later copy of `contact`. */
export function getLatestContact(
  contact: ContactResponse,
  update: ContactResponse,
): ContactResponse {
  return contact.id === update.id && contact.version <= update.version ? update : contact;
}

function cacheContact(queryClient: QueryClient, contact: ContactResponse): void {
  const previous = queryClient
    .getQueriesData<PagedData<ContactResponse>>({ queryKey: contactKeys.lists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === contact.id);
  updateCachedQueries<PagedData<ContactResponse>>(queryClient, contactKeys.lists, (data) =>
    mapPagedItems(data, (item) => getLatestContact(item, contact)),
  );
  // Only the server's collation knows where a new or renamed contact sorts.
  if (previous?.name !== contact.name || previous.blocked !== contact.blocked) {
    refetchCachedQueries(queryClient, contactKeys.lists);
  }
}
