import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

type DateInput = Date | string;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "9:41 AM" */
export function formatTime(date: DateInput): string {
  return format(date, 'h:mm a');
}

/** "Today", "Monday, January 4" or "March 7, 2025" */
export function formatDay(date: DateInput, now = new Date()): string {
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
  return relativeName ?? format(date, isSameYear(date, now) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

/** "9:41 AM" for today, otherwise the short day: "Yesterday", "Mon", "Jan 4" or "3/7/25" */
export function formatListTime(date: DateInput, now = new Date()): string {
  return differenceInCalendarDays(date, now) === 0 ? formatTime(date) : formatShortDay(date, now);
}

/** "Tomorrow 9:00 AM", "Fri 9:00 AM" or "Mar 7, 9:00 AM" */
export function formatDayAndTime(date: DateInput, now = new Date()): string {
  const day = formatShortDay(date, now);
  // Without the comma, a date's digits would run into the time's.
  return `${day}${/\d$/.test(day) ? ',' : ''} ${formatTime(date)}`;
}

/** "Today", "Fri", "Mar 7" or "3/7/25" */
export function formatShortDay(date: DateInput, now = new Date()): string {
  const dayOffset = differenceInCalendarDays(date, now);
  const pattern = Math.abs(dayOffset) < 7 ? 'EEE' : isSameYear(date, now) ? 'MMM d' : 'M/d/yy';
  return RELATIVE_DAY_NAMES[dayOffset] ?? format(date, pattern);
}
