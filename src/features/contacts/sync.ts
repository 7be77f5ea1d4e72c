import type { QueryClient } from '@tanstack/react-query';

import type { ContactResponse } from '@/api/generated';
import { refetchCachedQueries, setVersionedItem, updateCachedQueries } from '@/sync/cacheUpdates';
import { mapPagedItems, type PagedData } from '@/sync/pagedQuery';
import type { SyncModule } from '@/sync/syncEngine';

import { contactCountQuery, contactKeys, findListedContact } from './queries';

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

export function cacheContact(queryClient: QueryClient, contact: ContactResponse): void {
  const detailsKey = [...contactKeys.details, contact.id];
  const previous =
    queryClient.getQueryData<ContactResponse>(detailsKey) ??
    findListedContact(queryClient, contact.id);
  if (!setVersionedItem(queryClient, detailsKey, contact)) return;
  updateCachedQueries<PagedData<ContactResponse>>(queryClient, contactKeys.lists, (data) =>
    mapPagedItems(data, (item) => getLatestContact(item, contact)),
  );
  refetchCachedQueries(queryClient, [...contactKeys.consentChanges, contact.id]);
  // Only the server's collation knows where a new or renamed contact sorts.
  if (
    previous?.name !== contact.name ||
    previous.phone !== contact.phone ||
    previous.blocked !== contact.blocked
  ) {
    refetchContactLists(queryClient);
  }
}

export function refetchContactLists(queryClient: QueryClient): void {
  refetchCachedQueries(queryClient, contactKeys.lists);
  refetchCachedQueries(queryClient, contactCountQuery.queryKey);
}
