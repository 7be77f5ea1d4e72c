import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Period } from '@/api/generated';

const MEETING_DURATION_MS = 30 * 60_000;
const MEETING_START_STEP_MS = 15 * 60_000;

/** Epoch milliseconds. The end is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export function parseInterval({ start, end }: Period): Interval {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function getDayInterval(day: Date, dayCount = 1): Interval {
  const start = startOfDay(day);
  return { start: start.getTime(), end: addDays(start, dayCount).getTime() };
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function clipIntervals(intervals: readonly Interval[], bounds: Interval): Interval[] {
  return intervals
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }))
    .filter(({ start, end }) => start < end);
}

export function subtractIntervals(
  intervals: readonly Interval[],
  removedIntervals: readonly Interval[],
): Interval[] {
  return removedIntervals
    .filter(({ start, end }) => start < end)
    .reduce(
      (remaining, removed) => [
        ...clipIntervals(remaining, { start: -Infinity, end: removed.start }),
        ...clipIntervals(remaining, { start: removed.end, end: Infinity }),
      ],
      [...intervals],
    );
}

/** Returns the first quarter hour that starts 30 free minutes in the ordered `openIntervals`. */
export function findFreeTime(
  openIntervals: readonly Interval[],
  busyIntervals: readonly Interval[],
): Date | null {
  for (const { start, end } of subtractIntervals(openIntervals, busyIntervals)) {
    const meetingStart = Math.ceil(start / MEETING_START_STEP_MS) * MEETING_START_STEP_MS;
    if (meetingStart + MEETING_DURATION_MS <= end) return new Date(meetingStart);
  }
  return null;
}
