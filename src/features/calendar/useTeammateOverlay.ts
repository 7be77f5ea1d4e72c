import { useQueries, useQuery } from '@tanstack/react-query';

import type { TeammateResponse } from '@/api/generated';
import { joinNames } from '@/lib/text';

import { currentTeamQuery } from '../account/queries';
import { getDayInterval, listOpenIntervals, type Interval } from './intervals';
import { createAvailabilityQuery, SEARCH_DAY_COUNT } from './queries';
import { buildTeammateSchedule, describeFreeTime, getFirstName, type Schedule } from './schedules';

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
  const team = useQuery(currentTeamQuery).data;
  const queries = useQueries({
    queries: teammates.map(({ id }) => createAvailabilityQuery(id, weekStart)),
  });
  const schedules = teammates.flatMap((teammate, index) => {
    const availability = queries[index]?.data;
    return availability ? [buildTeammateSchedule(teammate, availability)] : [];
  });

  const listOpenTimes = (bounds: Interval) =>
    team ? listOpenIntervals(team.businessHours, team.timezone, bounds) : [];
  const { start, end } = getDayInterval(selectedDay, SEARCH_DAY_COUNT);
  const isPast = getDayInterval(selectedDay).end <= now.getTime();
  const canCompare =
    team &&
    ownSchedule &&
    !isPast &&
    schedules.length === teammates.length &&
    schedules.some(({ knownInterval }) => knownInterval);
  const searchInterval = { start: Math.max(start, now.getTime()), end };

  function createNotice(prefix: string, isAffected: (query: (typeof queries)[number]) => unknown) {
    const names = teammates
      .filter((_, index) => queries[index] && isAffected(queries[index]))
      .map(getFirstName);
    return names.length > 0 ? [`${prefix} ${joinNames(names)}.`] : [];
  }

  return {
    schedules,
    openIntervals: listOpenTimes(getDayInterval(selectedDay)),
    freeTime: canCompare
      ? describeFreeTime([ownSchedule, ...schedules], listOpenTimes(searchInterval), now)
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
