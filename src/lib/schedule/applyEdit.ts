import type { Work } from '../async/work';
import { DAY_MS } from '../time/spans';
import { aboard } from '../voyage/voyage';
import type { Change } from './change';
import type { Edit, Outcome, Refusal } from './edit';
import { editMember, join, leave, reorder, returnToDuty, standDown } from './edits/crewEdits';
import { follow } from './edits/follow';
import { assign, swap, tradeGalley } from './edits/handEdits';
import { configure, generate } from './edits/setupEdits';
import { isRefusal, type Attempt } from './edits/step';
import { undo } from './edits/undo';
import { pushUndo } from './edits/undoSteps';
import { end, start } from './edits/voyageEdits';
import type { HistoryEntry, VoyageRecord } from './plan';
import { withPlan, type Replanned } from './planning/replan';
import { keepRolling } from './rolling';

const MOST_ENTRIES_A_DAY = 200;
const MOST_LOST_EDITS = 20;

function attempt(record: VoyageRecord, edit: Exclude<Edit, { kind: 'start' | 'end' | 'undo' }>, now: number): Attempt {
  switch (edit.kind) {
    case 'generate':
      return generate(record);
    case 'configure':
      return configure(record, edit.changes, now);
    case 'join':
      return join(record, edit);
    case 'editMember':
      return editMember(record, edit);
    case 'reorder':
      return reorder(record, edit);
    case 'leave':
      return leave(record, edit, now);
    case 'standDown':
      return standDown(record, edit, now);
    case 'return':
      return returnToDuty(record, edit);
    case 'swap':
      return swap(record, edit, now);
    case 'assign':
      return assign(record, edit, now);
    case 'tradeGalley':
      return tradeGalley(record, edit, now);
  }
}

/** The history stays in time order, even if the phone's clock was set back. */
function noted(history: HistoryEntry[], change: Change, now: number): HistoryEntry[] {
  const at = Math.max(now, history.at(-1)?.at ?? 0);
  const crowded = history.at(-MOST_ENTRIES_A_DAY);
  const kept = crowded && crowded.at > at - DAY_MS ? history.filter((entry) => entry !== crowded) : history;
  return [...kept, { at, change }];
}

function conclude(result: Replanned | Refusal, change: Change, now: number): Outcome {
  if (isRefusal(result)) return { ok: false, refusal: result };
  const { voyage, crew, plan } = result.record;
  const meMemberId = aboard(crew).find(({ id }) => id === voyage.meMemberId)?.id ?? null;
  const lostEdits = [...plan.lostEdits, ...result.lostEdits].filter((edit) => edit.endAt > now);
  const record = {
    voyage: { ...voyage, meMemberId, updatedAt: now },
    crew,
    plan: { ...plan, history: noted(plan.history, change, now), lostEdits: lostEdits.slice(-MOST_LOST_EDITS) },
  };
  return { ok: true, record, lostEdits: result.lostEdits };
}

function withoutPastAbsences(record: VoyageRecord, now: number): VoyageRecord {
  const absences = record.plan.absences.filter(({ until }) => until === null || until > now);
  return absences.length === record.plan.absences.length ? record : withPlan(record, { absences });
}

/** The record after an edit, or why it was refused. Nothing is changed in place, so it also serves as a preview. */
export function* applyEdit(given: VoyageRecord, edit: Edit, now: number): Work<Outcome> {
  const finished = given.voyage.status === 'finished';
  const rolled = yield* keepRolling(given, now);
  const record = withoutPastAbsences(rolled, now);
  const refuse = (refusal: Refusal): Outcome => ({ ok: false, refusal });
  // Names can still be put right after the voyage.
  if (finished && edit.kind !== 'configure' && edit.kind !== 'editMember') return refuse({ code: 'finished' });

  if (edit.kind === 'start') return conclude(yield* start(record, edit.departNow, now), { kind: 'started' }, now);
  if (edit.kind === 'end') return conclude(end(record, now), { kind: 'ended' }, now);
  if (edit.kind === 'undo') {
    const last = record.plan.undo.at(-1);
    if (!last) return refuse({ code: 'nothingToUndo' });
    return conclude(yield* undo(record, last, now), { kind: 'undone', change: last.change }, now);
  }

  const step = attempt(record, edit, now);
  if (!step) return { ok: true, record: rolled, lostEdits: [] };
  if (isRefusal(step)) return refuse(step);
  if (finished && step.replans !== 'nothing') return refuse({ code: 'finished' });
  const edited = finished ? step.record : withPlan(step.record, { undo: pushUndo(record, step, now) });
  return conclude(yield* follow(edited, step.replans, now), step.change, now);
}
