import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';
import { getTint, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Highlight, useHighlightedId } from '../Highlight';
import { fetchNextPage, NextPageStatus, type PagedQuery } from '../PagedList';
import { QueryPlaceholder } from '../QueryContent';
import { SkeletonBubbles } from './SkeletonBubbles';
import { buildTimelineRows, type TimelineItem, type TimelineRow } from './timelineRows';
import { useHighlightedItem } from './useHighlightedItem';

const JUMP_BUTTON_DISTANCE = 400;
/** FlashList keeps returning to its initial index for 100 ms after it loads. */
const CENTERING_DELAY_MS = 150;

interface TimelineProps<Item> {
  /** Its next page holds older items. */
  query: PagedQuery;
  /** Oldest first. */
  items: readonly Item[];
  firstUnreadId?: string;
  /** The list scrolls to the latest item when this changes to another id. */
  lastSentId?: string;
  emptyState: ReactElement;
  renderRow(row: TimelineRow<Item>): ReactElement;
}

/** The history of a conversation or chat, which opens at its latest item or at a search result. */
export function Timeline<Item extends TimelineItem>({
  query,
  items,
  firstUnreadId,
  lastSentId,
  emptyState,
  renderRow,
}: TimelineProps<Item>) {
  const listRef = useRef<FlashListRef<TimelineRow<Item>>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  // A search result counts as scrolled up until the first scroll event says otherwise.
  const isScrolledUpRef = useRef(useHighlightedId() !== undefined);
  const { highlightedIndex, isLoading } = useHighlightedItem(query, items);

  useEffect(() => {
    if (lastSentId) listRef.current?.scrollToEnd();
  }, [lastSentId]);

  function updateScrollPosition({
    contentSize,
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent) {
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isScrolledUpRef.current = distanceFromEnd > JUMP_BUTTON_DISTANCE;
    setIsScrolledUp(isScrolledUpRef.current);
  }

  // The keyboard and a growing composer shrink the list, which would hide the latest item.
  function keepLatestVisible() {
    if (!isScrolledUpRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function centerHighlightedItem() {
    if (highlightedIndex === undefined) return;
    // A list that fits on the screen sends no scroll event.
    isScrolledUpRef.current = highlightedIndex < items.length - 1;
    const target = { index: highlightedIndex, viewPosition: 0.5 };
    setTimeout(() => listRef.current?.scrollToIndex(target), CENTERING_DELAY_MS);
  }

  if (isLoading || items.length === 0) {
    // Scrolls, because large text or the keyboard can leave it less room than it needs.
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
        {query.data && !isLoading ? (
          emptyState
        ) : (
          <QueryPlaceholder query={query} skeleton={<SkeletonBubbles />} />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.timeline} onLayout={keepLatestVisible}>
      <FlashList
        ref={listRef}
        data={buildTimelineRows(items)}
        keyExtractor={(row) => row.item.id}
        initialScrollIndex={highlightedIndex && highlightedIndex - 1}
        onLoad={centerHighlightedItem}
        extraData={highlightedIndex}
        renderItem={({ item: row, index }) => (
          <View style={[styles.row, row.isLastInGroup && styles.groupEnd]}>
            {row.isFirstOfDay && <DayLabel date={row.item.occurredAt} />}
            {row.item.id === firstUnreadId && <UnreadMarker />}
            <Highlight isActive={index === highlightedIndex}>{renderRow(row)}</Highlight>
          </View>
        )}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.2,
        }}
        onStartReached={() => fetchNextPage(query)}
        onStartReachedThreshold={1}
        onScroll={(event) => updateScrollPosition(event.nativeEvent)}
        ListHeaderComponent={<NextPageStatus query={query} />}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {isScrolledUp && (
        <IconButton
          icon={ArrowDown}
          label="Jump to latest"
          variant="secondary"
          style={styles.jumpButton}
          onPress={() => listRef.current?.scrollToEnd()}
        />
      )}
    </View>
  );
}

function DayLabel({ date }: { date: string }) {
  return (
    <Text
      variant="caption"
      font="medium"
      color="textSecondary"
      align="center"
      style={styles.dayLabel}
    >
      {formatDay(date)}
    </Text>
  );
}

function UnreadMarker() {
  const line = [styles.markerLine, { backgroundColor: getTint(useColors().accentInfo) }];
  return (
    <View style={styles.marker}>
      <View style={line} />
      <Text variant="caption" font="medium" color="accentInfo">
        New
      </Text>
      <View style={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
  row: { paddingHorizontal: spacing.lg, paddingBottom: 3 },
  groupEnd: { paddingBottom: spacing.md },
  dayLabel: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  markerLine: { flex: 1, height: 2 },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
