import { DAY_MS } from '../../time/spans';
import { voyageSetupSchema, type CrewMember } from '../../voyage/voyage';
import { idsOf } from '../eligibility';
import { countOver, lengthMs, type Span } from '../lookup';
import { nightMsOf } from '../nights';
import { REASONS, type PackedSlot, type UndoStep, type VoyageRecord, type WatchSlot } from '../plan';
import { frozenCount } from '../planning/replan';
import type { Step } from './step';

const MOST_STEPS = 10;
/** The stack is stored with the voyage's head, and written at every change. */
const MOST_CHARACTERS = 100_000;
/** Undo brings back this much of the old plan to the letter, and plans what follows again. */
const REMEMBERED_MS = 31 * DAY_MS;

/** The near future, and every hand edit after it. */
function remembered<Item extends Span & { isManualEdit: boolean }>(items: Item[], from: number): Item[] {
  const until = (items[from]?.startAt ?? 0) + REMEMBERED_MS;
  return items.slice(from).filter((item) => item.startAt < until || item.isManualEdit);
}

function pack(slots: WatchSlot[], crew: CrewMember[]): UndoStep['slots'] {
  const ids = idsOf(crew);
  return slots.map((slot, index): WatchSlot | PackedSlot => {
    const ordinary = slots[index - 1]?.endAt === slot.startAt && !slot.isManualEdit && !slot.roster && !slot.dog;
    if (!ordinary) return slot;
    const places = slot.memberIds.map((id) => ids.indexOf(id));
    return [lengthMs(slot), places, slot.why.map((reason) => REASONS.indexOf(reason)), slot.turn ?? null];
  });
}

/** The watches of a step. `crew` is the crew as it was then. */
export function unpack(step: UndoStep, crew: CrewMember[]): WatchSlot[] {
  const slots: WatchSlot[] = [];
  for (const saved of step.slots) {
    if (!Array.isArray(saved)) {
      slots.push(saved);
      continue;
    }
    const [slotMs, places, reasons, turn] = saved;
    const startAt = slots.at(-1)?.endAt ?? 0;
    const span = { startAt, endAt: startAt + slotMs };
    slots.push({
      ...span,
      memberIds: places.flatMap((place) => crew[place]?.id ?? []),
      galleyMemberId: null,
      isManualEdit: false,
      why: reasons.flatMap((reason) => REASONS[reason] ?? []),
      nightMs: nightMsOf(step.setup.timeZone, span),
      ...(turn !== null && { turn }),
    });
  }
  return slots;
}

function planBefore(before: VoyageRecord, { record: { plan }, replans }: Step, now: number) {
  const { slots, days } = before.plan;
  if (replans === 'nothing') {
    return {
      replanned: false,
      slots: slots.filter((slot, index) => slot.memberIds !== plan.slots[index]?.memberIds),
      days: days.filter((day, index) => day !== plan.days[index]),
    };
  }
  const frozen = frozenCount(before, now);
  return {
    replanned: true,
    slots: pack(remembered(slots, Math.max(0, frozen - 1)), before.crew),
    days: remembered(days, frozen > 0 ? countOver(days, now) : 0),
  };
}

/** The undo stack with one more step. The oldest go when there are too many, or they are too large. */
export function pushUndo(before: VoyageRecord, step: Step, now: number): UndoStep[] {
  const { absences, generated, undo } = before.plan;
  const newest: UndoStep = {
    at: now,
    change: step.change,
    setup: voyageSetupSchema.parse(before.voyage),
    ...(before.crew !== step.record.crew && { crew: before.crew }),
    absences,
    generated,
    ...planBefore(before, step, now),
  };
  const steps = [newest];
  let characters = JSON.stringify(newest).length;
  for (const older of undo.slice(1 - MOST_STEPS).reverse()) {
    characters += JSON.stringify(older).length;
    if (characters > MOST_CHARACTERS) break;
    steps.unshift(older);
  }
  return steps;
}
