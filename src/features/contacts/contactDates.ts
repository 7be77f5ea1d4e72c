import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "June 14, 1961" for "1961-06-14". parseISO reads it as a local date, so no timezone moves it. */
export function formatContactDate(isoDate: string): string {
  return format(parseISO(isoDate), 'MMMM d, yyyy');
}
