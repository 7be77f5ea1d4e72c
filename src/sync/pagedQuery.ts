import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

interface ServerPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface CachedPage<Item> extends ServerPage<Item> {
  /** The last item as fetched, which marks where the next page starts. */
  boundaryItem?: Item;
}

export type PagedData<Item> = InfiniteData<CachedPage<Item>>;

/** For results that are neither stored on the phone nor kept long in memory, such as searches. */
export const TEMPORARY_QUERY = { gcTime: 60_000, meta: { isTemporary: true } } as const;

/** Options for `useInfiniteQuery` over a cursor-paged route. Its `data` is the flat item list. */
export function createPagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ServerPage<Item>>,
) {
  return infiniteQueryOptions({
    queryKey,
    initialPageParam: '',
    queryFn: async ({ pageParam, signal }): Promise<CachedPage<Item>> => {
      const page = await fetchPage(pageParam || undefined, signal);
      return { ...page, boundaryItem: page.items.at(-1) };
    },
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    // It compares by index, so an item added at the top would replace every later one with a copy
    // and render its row again. Cache updates keep the identity of unchanged items themselves.
    structuralSharing: false,
  });
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<ServerPage<Item>>,
): Promise<Item[]> {
  let page = await fetchPage(undefined);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

export function flattenPages<Item extends { id: string }>(data: PagedData<Item>): Item[] {
  // An item that moved between two page requests is in both.
  const itemsById = new Map(
    data.pages.flatMap((page) => page.items).map((item) => [item.id, item]),
  );
  return [...itemsById.values()];
}

/**
 * Puts `item` where a fresh fetch would have it, given that `compare` is the server's order. It is
 * left out if `isListed` is false or it belongs to a page that is not loaded.
 */
export function upsertPagedItem<Item extends { id: string; version: number }>(
  data: PagedData<Item>,
  item: Item,
  compare: (first: Item, second: Item) => number,
  isListed = true,
): PagedData<Item> {
  const isSameItem = ({ id }: Item) => id === item.id;
  if (data.pages.some(({ items }) => (items.find(isSameItem)?.version ?? -1) > item.version))
    return data;
  const targetPage = data.pages.find(
    ({ nextCursor, boundaryItem }) =>
      !nextCursor || !boundaryItem || compare(item, boundaryItem) <= 0,
  );
  const pages = data.pages.map((page) => {
    const isTarget = isListed && page === targetPage;
    if (!isTarget && !page.items.some(isSameItem)) return page;
    const otherItems = page.items.filter((other) => !isSameItem(other));
    return { ...page, items: isTarget ? [...otherItems, item].sort(compare) : otherItems };
  });
  return { ...data, pages };
}

export function mapPagedItems<Item>(
  data: PagedData<Item>,
  transform: (item: Item) => Item,
): PagedData<Item> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(transform) })),
  };
}
