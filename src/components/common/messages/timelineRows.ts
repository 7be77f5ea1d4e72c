import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_GROUP_GAP_MINUTES = 5;
/** The server's clock can be ahead of the phone's. */
const CLOCK_SKEW_MS = 60_000;

export interface TimelineItem {
  id: string;
  occurredAt: string;
  /** Consecutive items with the same key, close in time, are drawn as one group. */
  groupKey: string;
}

export interface TimelineRow<Item> {
  item: Item;
  isFirstOfDay: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** `items` are oldest first. Those in the future continue the last day's section. */
export function buildTimelineRows<Item extends TimelineItem>(
  items: readonly Item[],
  now = new Date(),
): TimelineRow<Item>[] {
  const getSectionDate = (item: Item) => Math.min(Date.parse(item.occurredAt), now.getTime());
  return items.map((item, index) => {
    const previous = items[index - 1];
    const isPast = Date.parse(item.occurredAt) <= now.getTime() + CLOCK_SKEW_MS;
    return {
      item,
      isFirstOfDay:
        isPast && (!previous || !isSameDay(getSectionDate(previous), getSectionDate(item))),
      isFirstInGroup: !areGrouped(previous, item),
      isLastInGroup: !areGrouped(item, items[index + 1]),
    };
  });
}

function areGrouped(earlier: TimelineItem | undefined, later: TimelineItem | undefined): boolean {
  if (!earlier || !later || earlier.groupKey !== later.groupKey) return false;
  return (
    isSameDay(earlier.occurredAt, later.occurredAt) &&
    differenceInMinutes(later.occurredAt, earlier.occurredAt) < MAX_GROUP_GAP_MINUTES
  );
}
