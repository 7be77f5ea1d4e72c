import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarEventResponse } from '@/api/generated';
import { formatDay, formatTime } from '@/lib/dates';

import { parseInterval, type Interval } from './intervals';

export function getEventTitle(event: CalendarEventResponse): string {
  return event.title || 'Untitled event';
}

/** "10:00 – 11:00 AM", "11:30 AM – 1:00 PM" or "Jan 4, 9:00 PM – Jan 5, 6:00 AM" */
export function formatTimeRange({ start, end }: Interval): string {
  if (start === end) return formatTime(new Date(start));
  if (!isSameDay(start, end - 1))
    return `${format(start, 'MMM d, h:mm a')} – ${format(end, 'MMM d, h:mm a')}`;
  const isSamePeriod = isSameDay(start, end) && format(start, 'a') === format(end, 'a');
  return `${format(start, isSamePeriod ? 'h:mm' : 'h:mm a')} – ${formatTime(new Date(end))}`;
}

/** "9:00 – 10:30 AM, 1:00 – 3:30 PM", with no-break spaces within each range */
export function formatTimeRanges(intervals: readonly Interval[]): string {
  return intervals
    .map((interval) => formatTimeRange(interval).replaceAll(' ', '\u00a0'))
    .join(', ');
}

/** "Today", or "Monday, January 4 – Wednesday, January 6" for several whole days */
export function formatEventDays({ start, startDate, endDate }: CalendarEventResponse): string {
  if (!startDate || !endDate) return formatDay(start);
  const [firstDay, lastDay] = [parseISO(startDate), addDays(parseISO(endDate), -1)];
  return isSameDay(firstDay, lastDay)
    ? formatDay(firstDay)
    : `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

/** "10:00 – 11:00 AM" or "All day" */
export function formatEventTime(event: CalendarEventResponse): string {
  return event.startDate ? 'All day' : formatTimeRange(parseInterval(event));
}

/** "10:00 – 11:00 AM, Office" */
export function formatEventDetails(event: CalendarEventResponse): string {
  return [formatEventTime(event), event.location].filter(Boolean).join(', ');
}

/** What a screen reader says for the event. */
export function describeEvent(event: CalendarEventResponse): string {
  return `${getEventTitle(event)}, ${formatEventDays(event)}, ${formatEventDetails(event)}`;
}

/** "Jan 10 – 16" or "Jan 31 – Feb 6" */
export function formatWeek(weekStart: Date): string {
  const lastDay = addDays(weekStart, 6);
  const lastDayPattern = isSameMonth(weekStart, lastDay) ? 'd' : 'MMM d';
  return `${format(weekStart, 'MMM d')} – ${format(lastDay, lastDayPattern)}`;
}
