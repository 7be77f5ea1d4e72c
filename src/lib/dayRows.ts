import { formatDay } from './dates';

type DayRow<Item> = { id: string } & (
  { type: 'day'; title: string } | { type: 'item'; item: Item }
);

/** Puts a heading before each day's first item. `items` are ordered by `getTime`. */
export function buildDayRows<Item extends { id: string }>(
  items: readonly Item[],
  getTime: (item: Item) => string,
): DayRow<Item>[] {
  const rows: DayRow<Item>[] = [];
  let previousTitle: string | undefined;
  for (const item of items) {
    const title = formatDay(getTime(item));
    if (title !== previousTitle) rows.push({ type: 'day', id: title, title });
    rows.push({ type: 'item', id: item.id, item });
    previousTitle = title;
  }
  return rows;
}
