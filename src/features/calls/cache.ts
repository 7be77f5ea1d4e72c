import type { QueryClient } from '@tanstack/react-query';

import type { CallFilter, CallResponse } from '@/api/generated';
import { createNewestFirstComparator } from '@/lib/ordering';
import { refetchCachedQueries, setVersionedItem, updateCachedQueries } from '@/sync/cacheUpdates';
import { upsertPagedItem, type PagedData } from '@/sync/pagedQuery';

import { callKeys, missedCallCountQuery, type CallListParameters } from './queries';

const compareCalls = createNewestFirstComparator<CallResponse>((call) => call.startedAt);

/** The server's filters, applied to a call that arrives in an event. */
const FILTER_PREDICATES: Record<CallFilter, (call: CallResponse) => boolean> = {
  all: () => true,
  missed: (call) => call.isMissed,
  incoming: (call) => call.isIncoming,
  outgoing: (call) => !call.isIncoming,
  recorded: (call) => call.recordingStatus !== null && call.answeredAt !== null,
  receptionist: (call) => call.isAnsweredByReceptionist,
  to_review: (call) => call.summaryBadge === 'draft',
};

type CallListener = (call: CallResponse, isNewVersion: boolean) => void;

const callListeners = new Set<CallListener>();

/** Calls `listener` with each call that is cached, and whether it is a new version. */
export function subscribeToCalls(listener: CallListener): () => void {
  callListeners.add(listener);
  return () => callListeners.delete(listener);
}

/** Returns false if a later version of `call` is already cached. */
export function cacheCall(queryClient: QueryClient, call: CallResponse): boolean {
  const detailKey = callKeys.getDetailKey(call.id);
  const previous = queryClient.getQueryData<CallResponse>(detailKey);
  if (!setVersionedItem(queryClient, detailKey, call)) return false;
  updateCachedQueries<PagedData<CallResponse>>(queryClient, callKeys.lists, (data, queryKey) => {
    const { filter, contactId } = queryKey.at(-1) as CallListParameters;
    const isListed =
      FILTER_PREDICATES[filter](call) && (!contactId || contactId === call.contactId);
    return upsertPagedItem(data, call, compareCalls, isListed);
  });
  if (call.isMissed || previous?.isUnseen)
    refetchCachedQueries(queryClient, missedCallCountQuery.queryKey);
  callListeners.forEach((listener) => listener(call, previous?.version !== call.version));
  return true;
}
