import type { QueryClient } from '@tanstack/react-query';

import type { ContactImportResponse } from '@/api/generated';
import { refetchContactLists } from '@/features/contacts/sync';
import { refetchCachedQueries, updateCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { createImportQuery } from './queries';

export const contactImportSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type !== 'contact_import.updated') return;
    const { status, outcomeCounts } = event.contactImport;
    cacheImport(queryClient, event.contactImport);
    if (status !== 'completed') return;
    // An import sends no event per contact, and conversations and calls embed existing ones.
    if (outcomeCounts.update > 0) refetchCachedQueries(queryClient);
    else refetchContactLists(queryClient);
  },
};

export function cacheImport(queryClient: QueryClient, update: ContactImportResponse): void {
  updateCachedQueries<ContactImportResponse>(
    queryClient,
    createImportQuery(update.id).queryKey,
    (cachedImport) => (cachedImport.version > update.version ? cachedImport : update),
  );
}
