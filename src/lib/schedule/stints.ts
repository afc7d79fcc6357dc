import type { Span } from './lookup';
import type { WatchSlot } from './plan';

export type DoubleWatch = Span & { memberIds: string[] };

/** Those who stand on from the watch before without a break. Staying on deck through a relief is the same watch. */
export function standingOn(previous: WatchSlot | undefined, slot: WatchSlot): string[] {
  if (!previous || slot.relief || previous.endAt !== slot.startAt) return [];
  return slot.memberIds.filter((id) => previous.memberIds.includes(id));
}

/** The double watches, from the watch at index `from` on, of which at least one half was set by hand. */
export function doublesByHand(slots: readonly WatchSlot[], from: number): DoubleWatch[] {
  const doubles: DoubleWatch[] = [];
  for (let index = Math.max(from, 1); index < slots.length; index++) {
    const previous = slots[index - 1]!;
    const slot = slots[index]!;
    if (!slot.isManualEdit && !previous.isManualEdit) continue;
    const memberIds = standingOn(previous, slot);
    if (memberIds.length > 0) doubles.push({ memberIds, startAt: previous.startAt, endAt: slot.endAt });
  }
  return doubles;
}

/** Each person's shortest break before any watch that starts after `since`. */
export function shortestRests(slots: readonly WatchSlot[], since = -1): Map<string, number> {
  const offAt = new Map<string, number>();
  const shortest = new Map<string, number>();
  for (const slot of slots) {
    for (const id of slot.memberIds) {
      const restMs = slot.startAt - (offAt.get(id) ?? -Infinity);
      offAt.set(id, slot.endAt);
      if (slot.startAt <= since || (slot.relief && restMs === 0)) continue;
      if (restMs < (shortest.get(id) ?? Infinity)) shortest.set(id, restMs);
    }
  }
  return shortest;
}
