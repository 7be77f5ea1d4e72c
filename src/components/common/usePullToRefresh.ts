import { useState } from 'react';

import { useIsOffline } from '@/sync/connection';

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Returns the props for a list or a RefreshControl. `refreshData` reports its own errors. */
export function usePullToRefresh(refreshData: () => Promise<unknown>): PullToRefreshProps {
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    // Offline, a request is paused until the connection returns.
    refreshing: isRefreshing && !isOffline,
    onRefresh() {
      const stopRefreshing = () => setIsRefreshing(false);
      setIsRefreshing(true);
      refreshData().then(stopRefreshing, stopRefreshing);
    },
  };
}
