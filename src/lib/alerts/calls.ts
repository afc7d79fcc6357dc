import { countOver } from '../schedule/lookup';
import type { VoyageRecord, WatchSlot } from '../schedule/plan';

/** A change of watch that this phone announces. `mine` says whether it starts or ends "my" duty. */
export type WatchCall = { slot: WatchSlot; previous: WatchSlot | undefined; mine: 'on' | 'off' | null };

/** The changes to announce, in order, from the watch in progress on. */
export function* watchCalls({ voyage, crew, plan: { slots } }: VoyageRecord, now: number): Generator<WatchCall> {
  const me = crew.find((member) => member.id === voyage.meMemberId);
  const hearsAll = !me || (voyage.skipperMode && me.role === 'skipper');
  const hasMe = (slot: WatchSlot | undefined) => !!me && !!slot?.memberIds.includes(me.id);

  for (let index = countOver(slots, now); index < slots.length; index++) {
    const [previous, slot] = [slots[index - 1], slots[index]];
    if (!slot) continue;
    const mine = hasMe(slot) === hasMe(previous) ? null : hasMe(slot) ? 'on' : 'off';
    if (hearsAll || mine) yield { slot, previous, mine };
  }
}
