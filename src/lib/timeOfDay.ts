import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { formatTime } from './dates';

const PATTERN = 'HH:mm';
/** A date without a daylight saving change, on which every time of day exists. */
const REFERENCE_DATE = new Date(2001, 0, 10);

/** Returns a Date for a time picker, given the server's "09:00". */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parse(timeOfDay, PATTERN, REFERENCE_DATE);
}

export function getTimeOfDay(date: Date): string {
  return format(date, PATTERN);
}

/** "9:00 AM" for "09:00" */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(parseTimeOfDay(timeOfDay));
}
