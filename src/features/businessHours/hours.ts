import { format } from 'date-fns/format';

import type { BusinessHours, TimeRange } from '@/api/generated';
import { formatTimeOfDay, parseTimeOfDay } from '@/lib/timeOfDay';

export type Weekday = keyof BusinessHours;

export const MAX_RANGE_COUNT = 6;

export const WEEKDAY_LABELS: Record<Weekday, string> = {
  monday: 'Monday',
  tuesday: 'Tuesday',
  wednesday: 'Wednesday',
  thursday: 'Thursday',
  friday: 'Friday',
  saturday: 'Saturday',
  sunday: 'Sunday',
};
export const WEEKDAYS = Object.keys(WEEKDAY_LABELS) as Weekday[];
export const WORKDAYS = WEEKDAYS.slice(0, 5);

const DEFAULT_RANGE: TimeRange = { start: '09:00', end: '17:00' };

function isOvernight({ start, end }: TimeRange): boolean {
  return end < start;
}

/** "9:00 AM – 5:00 PM" or "9:00 PM – 2:00 AM next day" */
export function formatRange(range: TimeRange): string {
  const text = `${formatTimeOfDay(range.start)} – ${formatTimeOfDay(range.end)}`;
  return isOvernight(range) && range.end !== '00:00' ? `${text} next day` : text;
}

export function describeDay(ranges: readonly TimeRange[]): string {
  if (isOpenAllDay(ranges)) return 'Open 24 hours';
  return ranges.map(formatRange).join('\n') || 'Closed';
}

/** "Mon–Fri, 9–5" if consecutive days share their hours, otherwise the count of open days. */
export function summarizeHours(hours: BusinessHours): string {
  const openDays = WEEKDAYS.filter((day) => hours[day].length > 0);
  const [firstDay, lastDay] = [openDays[0], openDays.at(-1)];
  if (!firstDay || !lastDay) return 'Always closed';
  if (WEEKDAYS.every((day) => isOpenAllDay(hours[day]))) return 'Always open';
  const isUniform = new Set(openDays.map((day) => JSON.stringify(hours[day]))).size === 1;
  const isConsecutive = WEEKDAYS.indexOf(lastDay) - WEEKDAYS.indexOf(firstDay) < openDays.length;
  if (!isUniform || !isConsecutive) return `${openDays.length} days a week`;
  const dayNames = [...new Set([firstDay, lastDay])].map((day) => WEEKDAY_LABELS[day].slice(0, 3));
  const ranges = hours[firstDay];
  const times = isOpenAllDay(ranges) ? '24 hours' : ranges.map(formatShortRange).join(', ');
  return `${dayNames.join('–')}, ${times}`;
}

/** Returns the range that "Add hours" offers: an hour long, an hour after the last one. */
export function suggestRange(ranges: readonly TimeRange[]): TimeRange {
  const lastEnd = ranges.at(-1)?.end;
  return lastEnd ? { start: addHours(lastEnd, 1), end: addHours(lastEnd, 2) } : DEFAULT_RANGE;
}

export function findRangeError(ranges: readonly TimeRange[]): string | undefined {
  if (ranges.some(({ start, end }) => start === end))
    return 'Opening and closing times must differ.';
  const sortedRanges = sortRanges(ranges);
  const hasOverlap = sortedRanges.some((range, index) => {
    const nextRange = sortedRanges[index + 1];
    return nextRange && (isOvernight(range) || nextRange.start < range.end);
  });
  return hasOverlap ? 'These hours overlap.' : undefined;
}

export function sortRanges(ranges: readonly TimeRange[]): TimeRange[] {
  return [...ranges].sort((first, second) => first.start.localeCompare(second.start));
}

function isOpenAllDay(ranges: readonly TimeRange[]): boolean {
  const hasNoGap = ranges.every(({ end }, index) => end === (ranges[index + 1]?.start ?? '00:00'));
  return ranges[0]?.start === '00:00' && hasNoGap;
}

function formatShortRange({ start, end }: TimeRange): string {
  return [start, end]
    .map((time) => format(parseTimeOfDay(time), time.endsWith(':00') ? 'h' : 'h:mm'))
    .join('–');
}

function addHours(timeOfDay: string, hourCount: number): string {
  const hour = (Number(timeOfDay.slice(0, 2)) + hourCount) % 24;
  return String(hour).padStart(2, '0') + timeOfDay.slice(2);
}
