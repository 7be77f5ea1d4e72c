import { queryOptions } from '@tanstack/react-query';

import { getArchiveHealth, getArchiverConnection } from '@/api/generated';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Polled, because a record becomes overdue without any event. */
export const archiveHealthQuery = queryOptions({
  queryKey: ['archiveHealth'],
  queryFn: ({ signal }) => getArchiveHealth({ signal }),
  staleTime: 0,
  refetchInterval: 60_000,
  ...TEMPORARY_QUERY,
});

export const archiverConnectionQuery = queryOptions({
  queryKey: ['archiverConnection'],
  queryFn: ({ signal }) => getArchiverConnection({ signal }),
  staleTime: 0,
  ...TEMPORARY_QUERY,
});
