import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { QueryPlaceholder } from './QueryContent';
import { usePullToRefresh } from './usePullToRefresh';

export type PagedQuery = UseInfiniteQueryResult<unknown>;

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'getItemType' | 'extraData'
> {
  query: PagedQuery;
  /** The query's items, or rows derived from them. */
  items: readonly Item[] | undefined;
  emptyState: ReactElement | null;
}

/** A list that loads pages until they are exhausted, with pull to refresh and every state. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  emptyState,
  ...props
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(() => query.refetch());
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      {...props}
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      onEndReached={() => fetchNextPage(query)}
      onEndReachedThreshold={1.5}
      {...refreshProps}
      // New rows belong at the top, in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={items ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

export function fetchNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}

export function NextPageStatus({ query }: { query: PagedQuery }) {
  const colors = useColors();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.nextPage}>
      {query.isFetchNextPageError && !query.isFetching ? (
        <Button
          label="Couldn’t load more. Retry"
          variant="secondary"
          onPress={() => fetchNextPage(query)}
        />
      ) : (
        <ActivityIndicator
          aria-label="Loading more"
          animating={!query.isPaused}
          color={colors.textSecondary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ nextPage: { padding: spacing.lg, alignItems: 'center' } });
