import { updateCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { crmStatusQuery } from './queries';

export const crmSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'crm.status')
      updateCachedQueries(queryClient, crmStatusQuery.queryKey, () => event.status);
  },
};
