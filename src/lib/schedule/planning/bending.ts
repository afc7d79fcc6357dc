// How the turns before a hand edit make room for it.
import type { Opening } from './openings';
import type { Sparing } from './ranking';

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

/** By index: whom to spare, so that they come rested to a watch that was set by hand. */
export function clearTheWay(openings: Opening[], watchSize: number): Map<number, Sparing> {
  const spared = new Map<number, Map<string, number>>();
  function spare(index: number, ids: string[], weight: number) {
    const weights = spared.get(index) ?? new Map<string, number>();
    for (const id of ids) weights.set(id, Math.max(weight, weights.get(id) ?? weight));
    spared.set(index, weights);
  }
  openings.forEach(({ pin, handIds }, index) => {
    if (!pin) return;
    const watches = Math.floor(handIds.length / watchSize);
    spare(index - 1, pin.memberIds, 1);
    for (let back = 2; back <= watches / 2; back++) spare(index - back, pin.memberIds, 1 / back);
    // With only two full watches, the others are free for the watch before only if these stand the one before that.
    if (watches === 2) spare(index - 2, pin.memberIds, -1);
  });
  return spared;
}
