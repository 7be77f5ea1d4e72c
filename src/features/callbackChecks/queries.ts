import { queryOptions } from '@tanstack/react-query';

import { listCallbackChecks } from '@/api/generated';
import { fetchAllPages } from '@/sync/pagedQuery';

/** The user's open checks in all conversations, newest first. */
export const callbackChecksQuery = queryOptions({
  queryKey: ['callbackChecks'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => listCallbackChecks({ query: { cursor, limit: 200 }, signal })),
});
