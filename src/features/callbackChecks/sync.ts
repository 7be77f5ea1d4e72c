import type { SyncModule } from '@/sync/syncEngine';

import { callbackChecksQuery } from './queries';

export const callbackCheckSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type !== 'callback_checks.changed') return;
    // Fetched even with no conversation open, so that the warning is there when offline later.
    void queryClient
      .cancelQueries(callbackChecksQuery)
      .then(() => queryClient.prefetchQuery({ ...callbackChecksQuery, staleTime: 0 }));
  },
};
