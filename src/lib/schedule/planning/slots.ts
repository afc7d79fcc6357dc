import { sameIds } from '../eligibility';
import type { Reason, Roster, WatchSlot } from '../plan';
import type { Opening } from './openings';

export function filled(opening: Opening, memberIds: string[], why: Reason[], roster: Roster | undefined): WatchSlot {
  const { startAt, endAt, nightMs, dog, pin } = opening;
  const slot: WatchSlot = { startAt, endAt, memberIds, galleyMemberId: null, isManualEdit: !!pin, why, nightMs };
  if (roster) slot.roster = roster;
  if (dog) slot.dog = dog;
  return slot;
}

/** Whether a roster still holds for an opening. */
export const holds = (roster: Roster | undefined, { handIds }: Opening, watchSize: number): roster is Roster =>
  roster?.watchSize === watchSize && sameIds(roster.memberIds, handIds);

/** Alike in all but the cook. */
export const sameWatch = (a: WatchSlot, b: WatchSlot): boolean =>
  a.startAt === b.startAt &&
  a.endAt === b.endAt &&
  sameIds(a.memberIds, b.memberIds) &&
  sameIds(a.why, b.why) &&
  a.isManualEdit === b.isManualEdit &&
  a.nightMs === b.nightMs &&
  a.turn === b.turn &&
  a.dog === b.dog &&
  a.relief === b.relief &&
  (a.roster === b.roster || JSON.stringify(a.roster) === JSON.stringify(b.roster));
