import { queryOptions } from '@tanstack/react-query';

import { getReviewTerms } from '@/api/generated';

export const termListQuery = queryOptions({
  queryKey: ['reviewTerms'],
  queryFn: ({ signal }) => getReviewTerms({ signal }),
});
