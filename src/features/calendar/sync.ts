import { refetchCachedQueries } from '@/sync/cacheUpdates';
import { useSessionStore } from '@/sync/session';
import type { SyncModule } from '@/sync/syncEngine';

import { calendarKeys } from './queries';

export const calendarSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'team.updated') refetchCachedQueries(queryClient, calendarKeys.teammates);
    if (event.type !== 'calendar.changed') return;
    const isOwn = event.userId === useSessionStore.getState().session?.userId;
    refetchCachedQueries(
      queryClient,
      isOwn ? calendarKeys.own : [...calendarKeys.teammates, event.userId],
    );
  },
};
