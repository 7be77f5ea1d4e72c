import { queryOptions, useQuery } from '@tanstack/react-query';

import { listCallbackChecks, type CallbackCheckResponse } from '@/api/generated';
import { fetchAllPages } from '@/sync/pagedQuery';

/** The user's open checks in all conversations, newest first. */
export const callbackChecksQuery = queryOptions({
  queryKey: ['callbackChecks'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => listCallbackChecks({ query: { cursor, limit: 200 }, signal })),
});

/** Returns the conversation's latest request that still has to be confirmed by phone. */
export function useOpenCallbackCheck(conversationId: string): CallbackCheckResponse | undefined {
  return useQuery({
    ...callbackChecksQuery,
    select: (checks) => checks.find((check) => check.conversationId === conversationId),
  }).data;
}
