import { useQueries } from '@tanstack/react-query';

import type { TeammateResponse } from '@/api/generated';
import { joinNames } from '@/lib/text';

import { getFirstName } from '../team/directory';
import { clipIntervals, getDayInterval, parseInterval } from './intervals';
import { createAvailabilityQuery, SEARCH_DAY_COUNT } from './queries';
import { buildTeammateSchedule, describeFreeTime, type Schedule } from './schedules';

interface OverlayOptions {
  teammates: readonly TeammateResponse[];
  /** Undefined while the user's own events load. */
  ownSchedule: Schedule | undefined;
  weekStart: Date;
  selectedDay: Date;
  now: Date;
}

/** The selected teammates' busy times, and the next time at which everyone is free. */
export function useTeammateOverlay({
  teammates,
  ownSchedule,
  weekStart,
  selectedDay,
  now,
}: OverlayOptions) {
  const queries = useQueries({
    queries: teammates.map(({ id }) => createAvailabilityQuery(id, weekStart)),
  });
  const schedules = teammates.flatMap((teammate, index) => {
    const availability = queries[index]?.data;
    return availability ? [buildTeammateSchedule(teammate, availability)] : [];
  });

  // Every teammate's response carries the same hours.
  const openIntervals =
    queries.find(({ data }) => data)?.data?.openPeriods.map(parseInterval) ?? [];
  const { start, end } = getDayInterval(selectedDay, SEARCH_DAY_COUNT);
  const isPast = getDayInterval(selectedDay).end <= now.getTime();
  const canCompare =
    ownSchedule &&
    !isPast &&
    schedules.length === teammates.length &&
    schedules.some(({ knownInterval }) => knownInterval);
  const searchInterval = { start: Math.max(start, now.getTime()), end };

  function createNotice(prefix: string, isAffected: (query: (typeof queries)[number]) => unknown) {
    const names = teammates
      .filter((_, index) => queries[index] && isAffected(queries[index]))
      .map(({ name }) => getFirstName(name));
    return names.length > 0 ? [`${prefix} ${joinNames(names)}.`] : [];
  }

  return {
    schedules,
    openIntervals,
    freeTime: canCompare
      ? describeFreeTime(
          [ownSchedule, ...schedules],
          clipIntervals(openIntervals, searchInterval),
          now,
        )
      : null,
    notices: [
      ...createNotice('No calendar is connected for', ({ data }) => data && !data.knownPeriod),
      ...createNotice('Times may be out of date for', ({ data }) => data?.isOutdated),
      ...createNotice(
        'Couldn’t load times for',
        ({ data, isError, isPaused }) => !data && (isError || isPaused),
      ),
    ],
  };
}
