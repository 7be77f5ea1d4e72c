import { queryOptions, type QueryClient } from '@tanstack/react-query';

import {
  getCall,
  getCallRecording,
  getMissedCallCount,
  listCalls,
  type CallFilter,
  type CallResponse,
} from '@/api/generated';
import { createPagedQuery, flattenPages, TEMPORARY_QUERY, type PagedData } from '@/sync/pagedQuery';

export interface CallListParameters {
  filter: CallFilter;
  contactId?: string;
}

export const callKeys = {
  lists: ['callLists'],
  details: ['call'],
  getDetailKey: (callId: string) => ['call', callId],
};

export function createCallListQuery(parameters: CallListParameters) {
  return createPagedQuery([...callKeys.lists, parameters], (cursor, signal) =>
    listCalls({ query: { cursor, ...parameters }, signal }),
  );
}

/** Starts from a list's copy, so that a listed call opens at once and offline. */
export function createCallQuery(queryClient: QueryClient, callId: string) {
  return queryOptions({
    queryKey: callKeys.getDetailKey(callId),
    queryFn: ({ signal }) => getCall({ path: { call_id: callId }, signal }),
    initialData: () =>
      queryClient
        .getQueriesData<PagedData<CallResponse>>({ queryKey: callKeys.lists })
        .flatMap(([, data]) => (data ? flattenPages(data) : []))
        .find(({ id }) => id === callId),
    initialDataUpdatedAt: 0,
  });
}

export const missedCallCountQuery = queryOptions({
  queryKey: ['missedCallCount'],
  queryFn: ({ signal }) => getMissedCallCount({ signal }),
});

/** Temporary, because the link expires. A refetch would replace the link during playback. */
export function createRecordingQuery(callId: string) {
  return queryOptions({
    queryKey: ['callRecording', callId],
    queryFn: ({ signal }) => getCallRecording({ path: { call_id: callId }, signal }),
    staleTime: 3_600_000,
    ...TEMPORARY_QUERY,
  });
}
