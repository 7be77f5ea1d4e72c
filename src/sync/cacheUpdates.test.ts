import { QueryClient } from '@tanstack/react-query';

import { updateCachedQueries } from './cacheUpdates';

test('an update survives a response that was already in flight', async () => {
  const queryClient = new QueryClient();
  const response = queryClient.fetchQuery({ queryKey: ['status'], queryFn: async () => 'sent' });

  updateCachedQueries(queryClient, ['status'], () => 'delivered');
  await response;

  expect(queryClient.getQueryData(['status'])).toBe('delivered');
});
