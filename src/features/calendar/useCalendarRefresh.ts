import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshCalendar } from '@/api/generated';
import { usePullToRefresh, type PullToRefreshProps } from '@/components/common/usePullToRefresh';

import { calendarConnectionQuery, calendarKeys } from './queries';

/** Has the server fetch the user's feed again, then refetches their events and teammates' times. */
export function useCalendarRefresh(): PullToRefreshProps {
  const queryClient = useQueryClient();
  const { mutateAsync: refreshCalendars } = useMutation({
    async mutationFn() {
      const connection = queryClient.getQueryData(calendarConnectionQuery.queryKey)?.connection;
      if (connection) await refreshCalendar();
      await queryClient.invalidateQueries({ queryKey: calendarKeys.all });
    },
  });
  return usePullToRefresh(() => refreshCalendars());
}
