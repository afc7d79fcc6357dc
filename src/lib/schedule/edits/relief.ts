import { freeDuring, idsOf, watchkeepers } from '../eligibility';
import { enterRoster, ledgerAfter } from '../ledger';
import { slotIndexAt } from '../lookup';
import { nightMsOf } from '../nights';
import type { Reason, VoyageRecord, WatchSlot } from '../plan';
import { firstIn, inTurn, longestRested, restedFirst, sparing } from '../planning/ranking';
import { withPlan } from '../planning/replan';

/**
 * Ends someone's watch now, and gives the rest of it to the next in line. Those on deck with them stay.
 * It is the same record if they are not on deck, and null if the deck would be empty.
 */
export function relieve(record: VoyageRecord, id: string, now: number): VoyageRecord | null {
  const { voyage, plan } = record;
  const index = voyage.status === 'active' ? slotIndexAt(plan.slots, now) : -1;
  const slot = plan.slots[index];
  if (!slot?.memberIds.includes(id)) return record;

  const span = { startAt: now, endAt: slot.endAt };
  const nightMs = Math.min(slot.nightMs, nightMsOf(voyage.timeZone, span));
  const stood = plan.slots.slice(0, index);
  if (now > slot.startAt) stood.push({ ...slot, endAt: now, nightMs: slot.nightMs - nightMs });

  const roster = {
    memberIds: freeDuring(idsOf(watchkeepers(record)), plan.absences, span),
    watchSize: voyage.watchSize,
  };
  if (roster.memberIds.length === 0) return null;
  const ledger = ledgerAfter(voyage, stood);
  enterRoster(ledger, roster);
  const staying = slot.memberIds.filter((other) => other !== id);
  const next = plan.slots[index + 1];
  const order = voyage.system === 'fixed' ? longestRested : inTurn;
  const called = firstIn(
    ledger.hands.filter((hand) => !staying.includes(hand.id)),
    restedFirst(order, slot.startAt, next?.isManualEdit ? sparing(next.memberIds) : undefined),
    Math.min(1, voyage.watchSize - staying.length),
  );

  const memberIds = [...staying, ...called.map((hand) => hand.id)];
  const why = memberIds.map((other): Reason => slot.why[slot.memberIds.indexOf(other)] ?? 'standIn');
  const cook = slot.galleyMemberId;
  const galleyMemberId = cook !== null && memberIds.includes(cook) ? null : cook;
  const rest: WatchSlot = { ...slot, ...span, memberIds, why, galleyMemberId, nightMs, roster };
  rest.isManualEdit = why.includes('byHand');
  if (now > slot.startAt) rest.relief = true;
  return withPlan(record, { slots: [...stood, rest, ...plan.slots.slice(index + 1)] });
}
