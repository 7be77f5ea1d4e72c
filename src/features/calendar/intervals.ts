import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { BusinessHours, Period } from '@/api/generated';

const MEETING_DURATION_MS = 30 * 60_000;
const MEETING_START_STEP_MS = 15 * 60_000;
// In the order of Date.getDay().
const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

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

/** Returns the times within `bounds` at which the firm is open, in order and merged. */
export function listOpenIntervals(
  hours: BusinessHours,
  timezone: string,
  bounds: Interval,
): Interval[] {
  const ranges: Interval[] = [];
  // The previous day's hours can run past midnight.
  const firstDay = addDays(startOfDay(new TZDate(bounds.start, timezone)), -1);
  for (let day = firstDay; day.getTime() < bounds.end; day = addDays(day, 1)) {
    for (const { start, end } of hours[WEEKDAYS[day.getDay()] ?? 'sunday']) {
      const endDay = end < start ? addDays(day, 1) : day;
      ranges.push({
        start: getTimeOnDay(day, start, timezone),
        end: getTimeOnDay(endDay, end, timezone),
      });
    }
  }
  return subtractIntervals([bounds], subtractIntervals([bounds], ranges));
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

function getTimeOnDay(day: Date, timeOfDay: string, timezone: string): number {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  const [year, month, date] = [day.getFullYear(), day.getMonth(), day.getDate()];
  return new TZDate(year, month, date, hours, minutes, timezone).getTime();
}
