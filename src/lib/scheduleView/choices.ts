import { absenceAt, bosuns, cooks, freeDuring, idsOf, watchkeepers } from '../schedule/eligibility';
import { countOver, firstSlotAfter, slotAt, slotIndexAt } from '../schedule/lookup';
import type { DutyDay, VoyageRecord, WatchSlot } from '../schedule/plan';

export type StandIn = {
  memberId: string;
  /** The shorter of the breaks before and after the watch: 0 is a double watch, and null is no other watch at all. */
  restMs: number | null;
};

/** Who could be put on a watch, the best rested first. */
export function standInsFor(record: VoyageRecord, slot: WatchSlot): StandIn[] {
  const { slots, absences } = record.plan;
  const free = freeDuring(idsOf(watchkeepers(record)), absences, slot).filter((id) => !slot.memberIds.includes(id));
  const index = slotIndexAt(slots, slot.startAt);
  const breakMs = (id: string, step: 1 | -1) => {
    for (let at = index + step, other = slots[at]; other; other = slots[(at += step)]) {
      if (other.memberIds.includes(id)) return step > 0 ? other.startAt - slot.endAt : slot.startAt - other.endAt;
    }
    return Infinity;
  };
  return free
    .map((memberId) => ({ memberId, restMs: Math.min(breakMs(memberId, -1), breakMs(memberId, 1)) }))
    .sort((a, b) => Number(a.restMs < b.restMs) - Number(a.restMs > b.restMs))
    .map(({ memberId, restMs }) => ({ memberId, restMs: restMs === Infinity ? null : restMs }));
}

export const samePeople = (a: WatchSlot, b: WatchSlot): boolean =>
  a.memberIds.length === b.memberIds.length && a.memberIds.every((id) => b.memberIds.includes(id));

/** Today and the coming days on which someone else cooks. */
export function daysToTrade({ plan }: VoyageRecord, own: DutyDay, now: number): DutyDay[] {
  return plan.days
    .slice(countOver(plan.days, now))
    .filter(({ galleyMemberId }) => galleyMemberId !== null && galleyMemberId !== own.galleyMemberId);
}

/** Those with a duty to be stood down from: first the watch on deck, then the next, then the others in list order. */
export function standDownOrder(record: VoyageRecord, now: number): string[] {
  const { slots } = record.plan;
  const onDuty = new Set(idsOf([...watchkeepers(record), ...cooks(record), ...bosuns(record)]));
  const soon = [slotAt(slots, now), firstSlotAfter(slots, now)].flatMap((slot) => slot?.memberIds ?? []);
  return [...new Set([...soon, ...idsOf(record.crew)])].filter((id) => onDuty.has(id) && !absenceAt(record, id, now));
}
