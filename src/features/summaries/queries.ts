import { queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { getCallSummary, type SummaryResponse } from '@/api/generated';
import { showToast } from '@/components/ui/toasts';
import { refetchCachedQueries, updateCachedQueries } from '@/sync/cacheUpdates';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Temporary, so that a draft's text is never stored on the phone. Null if there is no summary. */
export function createSummaryQuery(callId: string) {
  return queryOptions({
    queryKey: ['summary', callId],
    queryFn: async ({ signal }) =>
      (await getCallSummary({ path: { call_id: callId }, signal })).summary,
    // Consent and the CRM connection decide the destinations, and have no summary event.
    staleTime: 0,
    ...TEMPORARY_QUERY,
  });
}

/** A write to `summary`. After a refusal the current summary is fetched, which shows the cause. */
export function useSummaryMutation<Input = void>(
  summary: SummaryResponse,
  sendRequest: (path: { summary_id: string }, input: Input) => Promise<SummaryResponse>,
) {
  const queryClient = useQueryClient();
  const { queryKey } = createSummaryQuery(summary.callId);
  return useMutation({
    mutationFn: (input: Input) => sendRequest({ summary_id: summary.id }, input),
    onSuccess(saved) {
      updateCachedQueries<SummaryResponse>(queryClient, queryKey, (cached) =>
        cached.version > saved.version ? cached : saved,
      );
    },
    onError(error) {
      showToast(getErrorMessage(error), 'error');
      refetchCachedQueries(queryClient, queryKey);
    },
  });
}
