import type { Work } from '../../async/work';
import type { LostEdit } from '../change';
import type { Refusal } from '../edit';
import { availableAt, idsOf } from '../eligibility';
import { countBegun, countOver, dayAt, slotAt, slotIndexAt, type Span } from '../lookup';
import type { DutyDay, UndoStep, VoyageRecord } from '../plan';
import { frozenCount, frozenTo, futureOf, replan, withPlan, type Replanned } from '../planning/replan';
import { sameWatch } from '../planning/slots';
import { keepRolling } from '../rolling';
import { standingOn } from '../stints';
import { follow, unplanned } from './follow';
import { withChanged } from './handEdits';
import { isRefusal } from './step';
import { unpack } from './undoSteps';

/** Settings, crew and stand-downs as they were. Someone whose joining is undone has left, and keeps their name. */
function restoreInputs(record: VoyageRecord, step: UndoStep, now: number): VoyageRecord {
  const { voyage, plan } = record;
  const crew = step.crew ?? record.crew;
  const known = idsOf(crew);
  const since = record.crew.filter(({ id }) => !known.includes(id));
  const startAt = frozenCount(record, now) > 0 ? voyage.startAt : step.setup.startAt;
  return {
    voyage: { ...voyage, ...step.setup, startAt },
    crew: [...crew, ...since.map((member) => ({ ...member, leftAt: member.leftAt ?? now }))],
    plan: { ...plan, absences: step.absences, generated: step.generated, undo: plan.undo.slice(0, -1) },
  };
}

/** Whether someone stands on through the change of watch at `at`, for no good reason. */
function isDouble(record: VoyageRecord, at: number): boolean {
  const [first, second] = [slotAt(record.plan.slots, at - 1), slotAt(record.plan.slots, at)];
  if (!first || !second || first.isManualEdit || second.isManualEdit) return false;
  const rested = idsOf(availableAt(record, at)).filter((id) => !first.memberIds.includes(id));
  return rested.length >= record.voyage.watchSize && standingOn(first, second).length > 0;
}

/** Gives watches and days back to those who had them. If part of the edit has been stood, the plan evens it out. */
function* takeBackHandEdit(record: VoyageRecord, step: UndoStep, now: number): Work<Replanned | Refusal> {
  const { plan } = record;
  const frozen = frozenCount(record, now);
  const slots = unpack(step, record.crew).flatMap(({ startAt, memberIds, why, isManualEdit }) => {
    const index = slotIndexAt(plan.slots, startAt);
    const slot = plan.slots[index];
    return index >= frozen && slot?.startAt === startAt ? [{ ...slot, memberIds, why, isManualEdit }] : [];
  });
  const days = step.days.flatMap(({ date, galleyMemberId, isManualEdit }) => {
    const day = plan.days.find((other) => other.date === date);
    return day && (frozen === 0 || day.endAt > now) ? [{ ...day, galleyMemberId, isManualEdit }] : [];
  });
  const restored = withChanged(record, now, slots, days);
  const clashes = slots.some((slot) => isDouble(restored, slot.startAt) || isDouble(restored, slot.endAt));
  if (clashes || slots.length < step.slots.length) return yield* follow(restored, 'watches', now);
  return yield* follow(restored, days.length < step.days.length ? 'duties' : 'nothing', now);
}

/** How many of the spans follow each other without a gap. */
function unbroken(spans: Span[]): number {
  const gap = spans.findIndex((span, index) => index > 0 && spans[index - 1]!.endAt !== span.startAt);
  return gap < 0 ? spans.length : gap;
}

/** The days up to today as they are, and the traded ones as they were. A change made today gives today back too. */
function daysToPlanFrom({ plan }: VoyageRecord, step: UndoStep, settledAt: number): DutyDay[] {
  const today = dayAt(plan.days, settledAt);
  if (!today) return settledAt < 0 ? step.days : plan.days;
  const { date, startAt, endAt } = today;
  const saved = step.days.find((day) => day.date === date && (startAt <= step.at || day.isManualEdit));
  const traded = step.days.filter((day) => day.isManualEdit && day.date > date);
  return [
    ...plan.days.slice(0, countOver(plan.days, settledAt)),
    { ...(saved ?? today), startAt, endAt },
    ...traded.map((day) => ({ ...day, startAt: Math.max(day.startAt, endAt) })),
  ];
}

/** The old future comes back as it was, if the watches stood since then are the ones it had. Otherwise it is planned. */
function* restorePlan(record: VoyageRecord, step: UndoStep, now: number): Work<Replanned | Refusal> {
  const { keep, settledAt } = futureOf(record, now);
  const frozen = record.plan.slots.slice(0, keep);
  const saved = unpack(step, record.crew);
  const begun = keep > 0 ? countBegun(saved, now) : 0;
  const slots = [...frozen, ...saved.slice(begun)];
  const sameSoFar =
    begun <= keep &&
    begun < unbroken(saved) &&
    saved[begun]!.startAt === frozenTo(record, now) &&
    saved.slice(0, begun).every((slot, index) => sameWatch(slot, frozen[keep - begun + index]!));
  const restored = withPlan(record, { slots, days: daysToPlanFrom(record, step, settledAt) });
  if (!sameSoFar) return yield* follow(restored, 'watches', now);

  const scope = { keep: keep - begun + unbroken(saved), settledAt, cooksFrom: keep };
  // The old cooks come back too, if no day has ended since.
  const over = record.plan.days.slice(0, countOver(record.plan.days, settledAt));
  const first = step.days[0];
  const sameDays = first && first.endAt > settledAt && first.startAt === (over.at(-1)?.endAt ?? first.startAt);
  if (sameDays) scope.settledAt = step.days[unbroken(step.days) - 1]!.endAt;
  const planned = yield* replan(
    sameDays ? withPlan(restored, { days: [...over, ...step.days] }) : restored,
    now,
    scope,
  );
  return { ...planned, record: yield* keepRolling(planned.record, now) };
}

function isSetByHand({ plan }: VoyageRecord, { duty, startAt }: LostEdit): boolean {
  const items = duty === 'watch' ? plan.slots : plan.days;
  return items[slotIndexAt(items, startAt)]?.isManualEdit ?? false;
}

export function* undo(record: VoyageRecord, step: UndoStep, now: number): Work<Replanned | Refusal> {
  const restored = restoreInputs(record, step, now);
  if (!step.generated) return { record: unplanned(restored), lostEdits: [] };
  const result = yield* (step.replanned ? restorePlan : takeBackHandEdit)(restored, step, now);
  if (isRefusal(result)) return result;
  const lostEdits = record.plan.lostEdits.filter((edit) => !isSetByHand(result.record, edit));
  return { ...result, record: withPlan(result.record, { lostEdits }) };
}
