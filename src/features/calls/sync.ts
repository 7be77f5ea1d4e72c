import type { CallResponse } from '@/api/generated';
import { updateCachedQueries } from '@/sync/cacheUpdates';
import { mapPagedItems, type PagedData } from '@/sync/pagedQuery';
import type { SyncModule } from '@/sync/syncEngine';

import { cacheCall } from './cache';
import { callKeys } from './queries';

export const callSync: SyncModule = {
  handleEvent(event, queryClient) {
    if (event.type === 'call.state') cacheCall(queryClient, event.call);
    if (event.type === 'contact.updated') {
      const { id, name } = event.contact;
      const renameParty = (call: CallResponse) =>
        call.contactId === id && call.remoteName !== name ? { ...call, remoteName: name } : call;
      updateCachedQueries(queryClient, callKeys.details, renameParty);
      updateCachedQueries<PagedData<CallResponse>>(queryClient, callKeys.lists, (data) =>
        mapPagedItems(data, renameParty),
      );
    }
  },
};
