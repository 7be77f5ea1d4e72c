import { isSameDay } from 'date-fns/isSameDay';

import type { AvailabilityResponse, TeammateResponse } from '@/api/generated';
import { formatDayAndTime, formatTime } from '@/lib/dates';
import { joinNames } from '@/lib/text';

import { getFirstName } from '../team/directory';
import {
  clipIntervals,
  containsInterval,
  findFreeTime,
  parseInterval,
  subtractIntervals,
  type Interval,
} from './intervals';

/** A shorter gap between two busy blocks has no room for its label. */
const MIN_FREE_DURATION_MS = 30 * 60_000;

/** When one person is busy. */
export interface Schedule {
  id: string;
  firstName: string;
  busyIntervals: Interval[];
  /** Null without a calendar. A time outside it is unknown, and never counts as free. */
  knownInterval: Interval | null;
}

export function buildTeammateSchedule(
  teammate: TeammateResponse,
  { busyBlocks, knownPeriod }: AvailabilityResponse,
): Schedule {
  return {
    id: teammate.id,
    firstName: getFirstName(teammate.name),
    busyIntervals: busyBlocks.map(parseInterval),
    knownInterval: knownPeriod && parseInterval(knownPeriod),
  };
}

export function isScheduleKnown({ knownInterval }: Schedule, interval: Interval): boolean {
  return knownInterval !== null && containsInterval(knownInterval, interval);
}

export function listFreeIntervals(
  { busyIntervals }: Schedule,
  openIntervals: readonly Interval[],
): Interval[] {
  return subtractIntervals(openIntervals, busyIntervals).filter(
    ({ start, end }) => end - start >= MIN_FREE_DURATION_MS,
  );
}

export interface FreeTime {
  label: string;
  time: Date | null;
}

/** Names the first time in `openIntervals` at which everyone with a calendar is free. */
export function describeFreeTime(
  schedules: readonly Schedule[],
  openIntervals: readonly Interval[],
  now: Date,
): FreeTime {
  const connectedSchedules = schedules.filter(({ knownInterval }) => knownInterval);
  const candidates = connectedSchedules.reduce(
    (intervals, { knownInterval }) =>
      knownInterval ? clipIntervals(intervals, knownInterval) : intervals,
    [...openIntervals],
  );
  const time = findFreeTime(
    candidates,
    connectedSchedules.flatMap(({ busyIntervals }) => busyIntervals),
  );
  if (!time) return { label: 'No shared free time found', time };
  const everyone = schedules.length === 2 ? 'Both' : 'Everyone';
  const subject =
    connectedSchedules.length === schedules.length
      ? everyone
      : joinNames(connectedSchedules.map(({ firstName }) => firstName));
  const when = isSameDay(time, now) ? `at ${formatTime(time)}` : formatDayAndTime(time, now);
  return { label: `${subject} free ${when.replace('Tomorrow', 'tomorrow')}`, time };
}
