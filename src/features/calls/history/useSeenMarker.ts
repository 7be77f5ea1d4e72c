import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { markCallsSeen, type CallResponse } from '@/api/generated';
import { useIsInForeground } from '@/lib/appState';
import { useIsOffline } from '@/sync/connection';

import { missedCallCountQuery } from '../queries';

/** Clears the missed badge while `calls`, which are newest first, are on screen. */
export function useSeenMarker(calls: readonly CallResponse[] | undefined): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();
  const upTo = calls?.find((call) => call.isUnseen)?.startedAt;
  useEffect(() => {
    if (!upTo || !isFocused || !isInForeground || isOffline) return;
    markCallsSeen({ body: { upTo } }).then(
      (count) => queryClient.setQueryData(missedCallCountQuery.queryKey, count),
      // The badge stays, and the next visit tries again.
      () => {},
    );
  }, [upTo, isFocused, isInForeground, isOffline, queryClient]);
}
