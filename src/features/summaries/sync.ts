import { refetchCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { createSummaryQuery } from './queries';

export const summarySync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'summary.ready' || event.type === 'summary.updated')
      refetchCachedQueries(queryClient, createSummaryQuery(event.callId).queryKey);
  },
};
