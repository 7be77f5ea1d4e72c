import { refetchCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

export const adminSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'clients.reassigned') refetchCachedQueries(queryClient);
  },
};
