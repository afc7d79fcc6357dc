import type { Work } from '../../async/work';
import type { LostEdit } from '../change';
import type { Refusal } from '../edit';
import { idsOf } from '../eligibility';
import { countBegun, countOver, slotAt, slotIndexAt, type Span } from '../lookup';
import type { DutyDay, UndoStep, VoyageRecord, WatchSlot } from '../plan';
import { frozenCount, futureOf, replan, withPlan, type Replanned } from '../planning/replan';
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
  const all = restored.plan.slots;
  const isDouble = (first: WatchSlot | undefined, second: WatchSlot | undefined) =>
    !!first && !!second && !first.isManualEdit && !second.isManualEdit && standingOn(first, second).length > 0;
  const clashes = slots.some(
    (slot) => isDouble(slotAt(all, slot.startAt - 1), slot) || isDouble(slot, slotAt(all, slot.endAt)),
  );
  if (clashes || slots.length < step.slots.length) return yield* follow(restored, 'watches', now);
  return yield* follow(restored, days.length < step.days.length ? 'duties' : 'nothing', now);
}

/** How many of the spans follow each other without a gap. */
function unbroken(spans: Span[]): number {
  const gap = spans.findIndex((span, index) => index > 0 && spans[index - 1]!.endAt !== span.startAt);
  return gap < 0 ? spans.length : gap;
}

/** The days that are over stay. So does today, unless the change was made today. */
function restoreDays({ plan }: VoyageRecord, step: UndoStep, settledAt: number): DutyDay[] {
  const over = plan.days.slice(0, countOver(plan.days, settledAt));
  const today = plan.days[slotIndexAt(plan.days, settledAt)];
  if (!today) return settledAt < 0 ? step.days : plan.days;
  const [same, later] = [
    step.days.find(({ date }) => date === today.date),
    step.days.filter(({ date }) => date > today.date),
  ];
  const wanted = same && (today.startAt <= step.at || same.isManualEdit) ? same : today;
  return [...over, { ...wanted, startAt: today.startAt, endAt: today.endAt }, ...later];
}

/** The old future comes back as it was, if the watches stood since then are the ones it had. Otherwise it is planned. */
function* restorePlan(record: VoyageRecord, step: UndoStep, now: number): Work<Replanned | Refusal> {
  const scope = futureOf(record, now);
  const frozen = record.plan.slots.slice(0, scope.keep);
  const saved = unpack(step, record.crew);
  const begun = scope.keep > 0 ? countBegun(saved, now) : 0;
  const sameSoFar =
    begun <= scope.keep &&
    begun < unbroken(saved) &&
    saved[begun]!.startAt === (frozen.at(-1)?.endAt ?? record.voyage.startAt) &&
    saved.slice(0, begun).every((slot, index) => sameWatch(slot, frozen[scope.keep - begun + index]!));
  const days = restoreDays(record, step, scope.settledAt);
  const restored = withPlan(record, { slots: [...frozen, ...saved.slice(begun)], days });
  if (!sameSoFar) return yield* follow(restored, 'watches', now);

  // The old cooks come back too, if no day has ended under the change.
  const sameDays = scope.keep === 0 || (step.days[0]?.endAt ?? 0) > now;
  const lastKept = sameDays ? step.days[unbroken(step.days) - 1] : undefined;
  const today = step.days[0];
  const exactDays = lastKept && today ? [...days.filter(({ date }) => date < today.date), ...step.days] : days;
  const planned = yield* replan(withPlan(restored, { days: exactDays }), now, {
    keep: scope.keep - begun + unbroken(saved),
    settledAt: lastKept?.endAt ?? scope.settledAt,
    cooksFrom: scope.keep,
  });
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
