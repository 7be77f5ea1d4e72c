import { queryOptions } from '@tanstack/react-query';

import { listTemplates } from '@/api/generated';
import { fetchAllPages } from '@/sync/pagedQuery';

/** The user's own templates and the team's. */
export const templatesQuery = queryOptions({
  queryKey: ['templates'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => listTemplates({ query: { cursor, limit: 200 }, signal })),
});
