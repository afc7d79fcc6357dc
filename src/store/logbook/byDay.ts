import { dayOf } from './logRecords';

export function byDay<Item>(items: Iterable<Item>, timeOf: (item: Item) => number): Map<number, Item[]> {
  const days = new Map<number, Item[]>();
  for (const item of items) {
    const day = dayOf(timeOf(item));
    const group = days.get(day);
    if (group) group.push(item);
    else days.set(day, [item]);
  }
  return days;
}
