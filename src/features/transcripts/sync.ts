import { refetchCachedQueries } from '@/sync/cacheUpdates';
import type { SyncModule } from '@/sync/syncEngine';

import { createTranscriptQuery } from './queries';

export const transcriptSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'transcript.updated')
      refetchCachedQueries(queryClient, createTranscriptQuery(event.callId).queryKey);
  },
};
