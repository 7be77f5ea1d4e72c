import type { QueryClient } from '@tanstack/react-query';

import type { TermListResponse } from '@/api/generated';
import { setVersionedItem } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { termListQuery } from './queries';

export const reviewTermSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'term_list.updated') cacheTermList(queryClient, event.termList);
  },
};

export function cacheTermList(queryClient: QueryClient, termList: TermListResponse): void {
  setVersionedItem(queryClient, termListQuery.queryKey, termList);
}
