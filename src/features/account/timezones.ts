import { matchesSearch } from '@/lib/text';

const MAX_MATCH_COUNT = 30;

const US_TIMEZONE_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

/** "Eastern (New York)" or "Lisbon" */
export function formatTimezone(timezone: string): string {
  const city = timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  const name = US_TIMEZONE_NAMES[timezone];
  return name ? `${name} (${city})` : city;
}

/** An empty `search` gives the zones of the United States and `currentTimezone`. */
export function searchTimezones(
  timezones: string[],
  search: string,
  currentTimezone: string,
): string[] {
  if (!search.trim()) return [...new Set([...Object.keys(US_TIMEZONE_NAMES), currentTimezone])];
  return timezones
    .filter((timezone) => matchesSearch(formatTimezone(timezone), search))
    .slice(0, MAX_MATCH_COUNT);
}
