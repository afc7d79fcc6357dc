/** How many items of a list in time order lie at or before a moment. */
export function countUpTo<Item>(items: readonly Item[], at: number, timeOf: (item: Item) => number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timeOf(items[middle] as Item) <= at) low = middle + 1;
    else high = middle;
  }
  return low;
}
