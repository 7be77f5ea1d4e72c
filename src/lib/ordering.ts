/** Returns a comparator that matches the server's order: newest first, ties by descending id. */
export function createNewestFirstComparator<Item extends { id: string }>(
  getTimestamp: (item: Item) => string | null,
): (first: Item, second: Item) => number {
  // Compared as text, because Date drops the server's microseconds. The fraction is optional.
  const getSortKey = (item: Item) => `${getTimestamp(item)?.replace('Z', '')} ${item.id}`;
  return (first, second) => {
    const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
    return Number(firstKey < secondKey) - Number(firstKey > secondKey);
  };
}
