import { useQueryClient } from '@tanstack/react-query';

import type { CalendarConnectionResponse } from '@/api/generated';
import { refetchCachedQueries } from '@/sync/cacheUpdates';

import { calendarConnectionQuery, calendarKeys } from '../queries';

export function useCacheConnection(): (response: CalendarConnectionResponse) => void {
  const queryClient = useQueryClient();
  return (response) => {
    queryClient.setQueryData(calendarConnectionQuery.queryKey, response);
    refetchCachedQueries(queryClient, calendarKeys.own);
  };
}
