import { queryOptions } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';

import {
  getCalendarConnection,
  getTeammateAvailability,
  listCalendarEvents,
} from '@/api/generated';
import { fetchAllPages } from '@/sync/pagedQuery';

/** How far past the selected day a common free time is searched for. */
export const SEARCH_DAY_COUNT = 14;

export const calendarKeys = {
  all: ['calendar'],
  own: ['calendar', 'own'],
  teammates: ['calendar', 'teammates'],
} as const;

export const calendarConnectionQuery = queryOptions({
  queryKey: [...calendarKeys.own, 'connection'],
  queryFn: ({ signal }) => getCalendarConnection({ signal }),
});

export function createEventsQuery(weekStart: Date) {
  const period = getFetchedPeriod(weekStart);
  return queryOptions({
    queryKey: [...calendarKeys.own, 'events', period],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        listCalendarEvents({ query: { ...period, cursor, limit: 200 }, signal }),
      ),
  });
}

export function createAvailabilityQuery(userId: string, weekStart: Date) {
  const period = getFetchedPeriod(weekStart);
  return queryOptions({
    queryKey: [...calendarKeys.teammates, userId, period],
    queryFn: ({ signal }) =>
      getTeammateAvailability({ path: { user_id: userId }, query: period, signal }),
  });
}

/** Starts a day early: all-day events are stored in the profile's timezone, not the phone's. */
function getFetchedPeriod(weekStart: Date) {
  return {
    start: addDays(weekStart, -1).toISOString(),
    end: addDays(weekStart, 7 + SEARCH_DAY_COUNT).toISOString(),
  };
}
