import { queryOptions } from '@tanstack/react-query';

import { getCallTranscript } from '@/api/generated';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

/** Temporary, because a few long calls would fill the cache that is stored on the phone. */
export function createTranscriptQuery(callId: string) {
  return queryOptions({
    queryKey: ['transcript', callId],
    queryFn: ({ signal }) => getCallTranscript({ path: { call_id: callId }, signal }),
    ...TEMPORARY_QUERY,
  });
}
