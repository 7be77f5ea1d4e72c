import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/ui/toasts';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Events keep the cache current, so refetching is only a safeguard.
      queries: { staleTime: 5 * 60_000, gcTime: Infinity, retry: false },
      // Only the outbox waits for the network; any other write fails at once and says so.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      // No failed write is silent: one without its own `onError` is reported in a toast.
      onError(error, _variables, _result, mutation) {
        if (!mutation.options.onError) showToast(getErrorMessage(error), 'error');
      },
    }),
  });
}
