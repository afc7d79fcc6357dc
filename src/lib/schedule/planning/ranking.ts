import type { Hand } from '../ledger';

export type Order<Item> = (a: Item, b: Item) => number;

/** The rotation's rule: fewest hours, then longest rest, then list order. */
export const inTurn: Order<Hand> = (a, b) => a.deckMs - b.deckMs || a.offAt - b.offAt || a.place - b.place;

export const longestRested: Order<Hand> = (a, b) => a.offAt - b.offAt || inTurn(a, b);

/** The first `count` in an order, without sorting the others. */
export function firstIn<Item>(items: readonly Item[], order: Order<Item>, count: number): Item[] {
  const first: Item[] = [];
  for (let index = 0; index < items.length; index++) {
    const item = items[index]!;
    let at = first.length;
    while (at > 0 && order(item, first[at - 1]!) < 0) at--;
    if (at >= count) continue;
    first.splice(at, 0, item);
    if (first.length > count) first.pop();
  }
  return first;
}

/** An order in which those who have just stood come last, and before them those set by hand for the next watch. */
export function restedFirst(order: Order<Hand>, startAt: number, nextIds: readonly string[] | undefined): Order<Hand> {
  if (!nextIds) return (a, b) => Number(a.offAt === startAt) - Number(b.offAt === startAt) || order(a, b);
  const strain = (hand: Hand) => (hand.offAt === startAt ? 2 : 0) + Number(nextIds.includes(hand.id));
  return (a, b) => strain(a) - strain(b) || order(a, b);
}
