/** Returns `selection` without `item` if it holds it, and otherwise with `item` at the end. */
export function toggleSelection<Item>(selection: readonly Item[], item: Item): Item[] {
  return selection.includes(item)
    ? selection.filter((other) => other !== item)
    : [...selection, item];
}
