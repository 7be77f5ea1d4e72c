import type { QueryClient } from '@tanstack/react-query';

import type { ReceptionistMessageResponse } from '@/api/generated';
import { createNewestFirstComparator } from '@/lib/ordering';
import { updateCachedQueries } from '@/sync/cacheUpdates';
import { upsertPagedItem, type PagedData } from '@/sync/pagedQuery';
import type { SyncModule } from '@/sync/syncEngine';

import { MESSAGE_LISTS_KEY, type MessageListParameters } from './queries';

const compareMessages = createNewestFirstComparator<ReceptionistMessageResponse>(
  (message) => message.receivedAt,
);

export function cacheReceptionistMessage(
  queryClient: QueryClient,
  message: ReceptionistMessageResponse,
): void {
  updateCachedQueries<PagedData<ReceptionistMessageResponse>>(
    queryClient,
    MESSAGE_LISTS_KEY,
    (data, queryKey) => {
      const { handled = message.handled, callId = message.callId } = queryKey.at(
        -1,
      ) as MessageListParameters;
      const isListed = handled === message.handled && callId === message.callId;
      return upsertPagedItem(data, message, compareMessages, isListed);
    },
  );
}

export const receptionistSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'receptionist.message') cacheReceptionistMessage(queryClient, event.message);
  },
};
