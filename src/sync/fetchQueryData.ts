import {
  CancelledError,
  type FetchQueryOptions,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/**
 * Like `queryClient.fetchQuery`, but fetches again if `refetchCachedQueries` cancels the request.
 * That happens whenever the event socket resets, which includes its first connection.
 */
export async function fetchQueryData<Data, Key extends QueryKey>(
  queryClient: QueryClient,
  options: FetchQueryOptions<Data, Error, Data, Key>,
): Promise<Data> {
  try {
    return await queryClient.fetchQuery(options);
  } catch (error) {
    // A silent cancellation is a removal from the cache, as at sign-out.
    if (!(error instanceof CancelledError) || error.silent) throw error;
    return fetchQueryData(queryClient, options);
  }
}
