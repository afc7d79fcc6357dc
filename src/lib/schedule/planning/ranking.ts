import type { Hand } from '../ledger';

export type Order<Item> = (a: Item, b: Item) => number;

/** The rotation's rule: fewest hours, then longest rest, then fewest hours since anyone joined, then list order. */
export const inTurn: Order<Hand> = (a, b) =>
  a.deckMs - b.deckMs || a.offAt - b.offAt || b.baseMs - a.baseMs || a.place - b.place;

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

/** How much reason there is to spare someone a watch for the sake of a later one: up to 1, and negative to call them. */
export type Sparing = ReadonlyMap<string, number>;

export const sparing = (ids: readonly string[]): Sparing => new Map(ids.map((id) => [id, 1]));

/** The weight of having just stood, which no sparing reaches. */
export const JUST_STOOD = 3;

/** An order in which those who have just stood come last, and before them those to be spared or short of rest. */
export function restedFirst(
  order: Order<Hand>,
  startAt: number,
  spare: Sparing | undefined,
  leastRestMs = 0,
): Order<Hand> {
  if (!spare && leastRestMs === 0) {
    return (a, b) => Number(a.offAt === startAt) - Number(b.offAt === startAt) || order(a, b);
  }
  const tiredness = (restMs: number) =>
    restMs === 0 ? JUST_STOOD : restMs < leastRestMs ? 1 - restMs / leastRestMs : 0;
  const strain = (hand: Hand) => tiredness(startAt - hand.offAt) + (spare?.get(hand.id) ?? 0);
  return (a, b) => strain(a) - strain(b) || order(a, b);
}
