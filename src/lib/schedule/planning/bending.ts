// How the turns before a hand edit make room for it.
import type { Hand } from '../ledger';
import type { Opening } from './openings';
import { firstIn, inTurn, JUST_STOOD, restedFirst, type Sparing } from './ranking';

/**
 * A turn set by hand counts from a lap before it, and so takes the place of its owner's ordinary turn.
 * Gives, for each index, whose turn starts to count there and the index of that turn.
 */
export function bookAhead(
  count: number,
  pinnedAt: (index: number) => readonly string[] | undefined,
  lapAt: (index: number) => number,
): Map<number, { id: string; index: number }[]> {
  const bookings = new Map<number, { id: string; index: number }[]>();
  const bookedFrom = new Map<string, number>();
  for (let index = count - 1; index >= 0; index--) {
    const ids = pinnedAt(index);
    if (!ids) continue;
    for (const id of ids) {
      const from = Math.max(0, Math.min(index + 1, bookedFrom.get(id) ?? Infinity) - lapAt(index));
      bookedFrom.set(id, from);
      bookings.set(from, [...(bookings.get(from) ?? []), { id, index }]);
    }
  }
  return bookings;
}

/** Of `ids`, a watch takes at least or at most so many. */
type Quota = { ids: string[]; bound: 'least' | 'most'; count: number };

/** What the watches set by hand nearby ask of a turn. */
export type Way = { spare: Map<string, number>; quota?: Quota };

/**
 * With fewer than three full watches, each watch leaves little choice for the next: only the `spareHands` beyond two
 * full watches can change sides. So those with a watch set by hand must fall into step with it well before.
 */
function quotaFor(ids: string[], back: number, spareHands: number): Quota | undefined {
  const slack = (back >> 1) * spareHands;
  if (spareHands <= 0 || slack >= ids.length) return undefined;
  return back % 2 === 0 ? { ids, bound: 'least', count: ids.length - slack } : { ids, bound: 'most', count: slack };
}

/** By index: how to call people so that they come rested to a watch that was set by hand. */
export function clearTheWay(openings: Opening[], watchSize: number): Map<number, Way> {
  const ways = new Map<number, Way>();
  const wayAt = (index: number) => ways.get(index) ?? ways.set(index, { spare: new Map() }).get(index)!;
  function spare(index: number, ids: string[], weight: number) {
    const weights = wayAt(index).spare;
    for (const id of ids) weights.set(id, Math.max(weight, weights.get(id) ?? weight));
  }
  openings.forEach(({ pin, handIds }, index) => {
    if (!pin) return;
    const watches = Math.floor(handIds.length / watchSize);
    const spareHands = handIds.length - 2 * watchSize;
    spare(index - 1, pin.memberIds, 1);
    for (let back = 2; back <= watches / 2; back++) spare(index - back, pin.memberIds, 1 / back);
    for (let back = 2; !openings[index - back + 1]?.pin; back++) {
      const quota = quotaFor(pin.memberIds, back, spareHands);
      if (!quota) break;
      wayAt(index - back).quota = quota;
    }
    // Two watches that alternate can pay a double watch back only with another. So one that a swap arranged may stay.
    if (spareHands === 0) spare(index + 1, pin.stayingIds, -JUST_STOOD);
  });
  return ways;
}

/** Whom to spare or call at a turn. A quota goes to the first in line among its people. */
export function sparingOn({ spare, quota }: Way, hands: readonly Hand[], startAt: number): Sparing {
  if (!quota) return spare;
  const bound = hands.filter((hand) => quota.ids.includes(hand.id));
  const first = firstIn(bound, restedFirst(inTurn, startAt, spare), quota.count);
  const [named, weight] = quota.bound === 'least' ? [first, -1] : [bound.filter((hand) => !first.includes(hand)), 1];
  return new Map([...named.map((hand) => [hand.id, weight] as const), ...spare]);
}
