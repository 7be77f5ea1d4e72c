import type { TeammateResponse } from '@/api/generated';
import { updateCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { currentTeamQuery, currentUserQuery, teammatesQuery } from './queries';

export const accountSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'user.updated') {
      updateCachedQueries(queryClient, currentUserQuery.queryKey, () => event.user);
    }
    if (event.type === 'team.updated') {
      updateCachedQueries(queryClient, currentTeamQuery.queryKey, () => event.team);
    }
    if (event.type === 'presence.changed') {
      updateCachedQueries<TeammateResponse[]>(queryClient, teammatesQuery.queryKey, (teammates) =>
        [...teammates.filter(({ id }) => id !== event.teammate.id), event.teammate].sort(
          (first, second) => first.name.localeCompare(second.name),
        ),
      );
    }
  },
};
