import { searchMessages, searchTranscripts } from '@/api/generated';
import { createPagedQuery, TEMPORARY_QUERY } from '@/sync/pagedQuery';

// No event updates these results, so each search fetches them again.
const SEARCH_OPTIONS = { ...TEMPORARY_QUERY, staleTime: 0 };

export function createTextSearchQuery(search: string) {
  return {
    ...createPagedQuery(['textSearch', search], (cursor, signal) =>
      searchMessages({ query: { cursor, search }, signal }),
    ),
    ...SEARCH_OPTIONS,
  };
}

export function createTranscriptSearchQuery(search: string) {
  return {
    ...createPagedQuery(['transcriptSearch', search], (cursor, signal) =>
      searchTranscripts({ query: { cursor, search }, signal }),
    ),
    ...SEARCH_OPTIONS,
  };
}
