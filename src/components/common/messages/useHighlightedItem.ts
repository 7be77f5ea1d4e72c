import { useEffect } from 'react';

import { useHighlightedId } from '../Highlight';
import { fetchNextPage, type PagedQuery } from '../PagedList';

// Enough that the list does not prepend a page, and shift its indexes, while it scrolls to the item.
const MIN_EARLIER_ITEM_COUNT = 20;

/** Loads older pages until `items`, which are oldest first, hold the route's highlighted item. */
export function useHighlightedItem(query: PagedQuery, items: readonly { id: string }[]) {
  const highlightedId = useHighlightedId();
  const index = items.findIndex(({ id }) => id === highlightedId);
  const canLoadMore = query.hasNextPage && !query.isPaused && !query.isFetchNextPageError;
  const isLoading = highlightedId !== undefined && index < MIN_EARLIER_ITEM_COUNT && canLoadMore;

  useEffect(() => {
    if (isLoading && !query.isFetching) fetchNextPage(query);
  }, [isLoading, query]);

  return { highlightedIndex: index === -1 ? undefined : index, isLoading };
}
