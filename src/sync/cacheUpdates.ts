import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies the idempotent `update` to each cached query whose key starts with `queryKey`.
 *
 * A response that is in flight can predate the change and would undo it, so the update is applied
 * again when that response arrives.
 */
export function updateCachedQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data, queryKey: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () => {
      const data = query.state.data as Data | undefined;
      const nextData = data === undefined ? data : update(data, query.queryKey);
      // setState, because setQueryData would also mark an invalidated query as fresh.
      if (nextData !== data) query.setState({ data: nextData });
    };
    applyUpdate();
    if (query.state.fetchStatus !== 'idle') runAfterFetch(queryClient, query, applyUpdate);
  }
}

/** Refetches the queries under `queryKey`, discarding responses that are already in flight. */
export function refetchCachedQueries(queryClient: QueryClient, queryKey?: QueryKey): void {
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Caches `item` under `queryKey` and returns true, unless a later version is already cached. */
export function setVersionedItem<Item extends { version: number }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): boolean {
  const cachedItem = queryClient.getQueryData<Item>(queryKey);
  if (cachedItem && cachedItem.version > item.version) return false;
  if (!cachedItem) queryClient.setQueryData(queryKey, item);
  updateCachedQueries<Item>(queryClient, queryKey, (data) =>
    data.version > item.version ? data : item,
  );
  return true;
}

function runAfterFetch(queryClient: QueryClient, query: Query, callback: () => void): void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query !== query || query.state.fetchStatus !== 'idle') return;
    unsubscribe();
    callback();
  });
}
