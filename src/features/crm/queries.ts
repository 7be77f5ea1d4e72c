import { queryOptions } from '@tanstack/react-query';

import { getCrmSettings } from '@/api/generated';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Polled while on screen, since a sync's progress has no event. */
export const crmSettingsQuery = queryOptions({
  queryKey: ['crmSettings'],
  queryFn: ({ signal }) => getCrmSettings({ signal }),
  staleTime: 0,
  refetchInterval: ({ state }) => (state.data?.connection?.isSyncing ? 1500 : 15_000),
  ...TEMPORARY_QUERY,
});
