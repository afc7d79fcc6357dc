import { HOUR_MS } from '../../time/spans';
import type { VoyageSetup } from '../../voyage/voyage';
import type { LostEdit } from '../change';
import { lengthMs, slotAt } from '../lookup';
import type { WatchSlot } from '../plan';
import { halves, type Opening } from './openings';

function lose(slot: WatchSlot, memberIds: string[], cause: LostEdit['cause']): LostEdit {
  return { duty: 'watch', startAt: slot.startAt, endAt: slot.endAt, memberIds, cause };
}

/** A dog watch that was set by hand keeps its watch split. */
function splitAtDogs(voyage: VoyageSetup, openings: Opening[], edited: WatchSlot[]): Opening[] {
  const watchMs = voyage.watchHours * HOUR_MS;
  const dogs = edited.filter((slot) => slot.dog && lengthMs(slot) === watchMs / 2);
  if (voyage.system === 'fixed' || dogs.length === 0) return openings;
  const splitAt = new Set(dogs.map((slot) => (slot.dog === 1 ? slot.startAt : slot.endAt - watchMs)));
  return openings.flatMap((opening) =>
    splitAt.has(opening.startAt) && lengthMs(opening) === watchMs ? halves(voyage.timeZone, opening) : opening,
  );
}

/** Carries the watches that were set by hand over to new openings, and names those that do not fit. */
export function pinHandEdits(voyage: VoyageSetup, laidOut: Opening[], coming: WatchSlot[]) {
  const edited = coming.filter((slot) => slot.isManualEdit);
  const lost: LostEdit[] = [];
  const openings = splitAtDogs(voyage, laidOut, edited);
  let next = 0;
  for (const slot of edited) {
    while (next < openings.length && openings[next]!.startAt < slot.startAt) next++;
    const opening = openings[next];
    const placed = slot.memberIds.filter((_, index) => slot.why[index] === 'byHand');
    const overfull = voyage.system === 'rotation' && slot.memberIds.length > voyage.watchSize;
    if (opening?.startAt !== slot.startAt || overfull) {
      lost.push(lose(slot, placed, 'layout'));
      continue;
    }
    const gone = placed.filter((id) => !opening.handIds.includes(id));
    if (gone.length > 0) lost.push(lose(slot, gone, 'unavailable'));
    if (gone.length === placed.length) continue;
    const memberIds = slot.memberIds.filter((id) => opening.handIds.includes(id));
    const why = memberIds.map((id) => slot.why[slot.memberIds.indexOf(id)] ?? 'byHand');
    const following = slotAt(coming, slot.endAt)?.memberIds;
    opening.pin = { memberIds, why, stayingIds: memberIds.filter((id) => following?.includes(id)) };
  }
  return { openings, lost };
}
