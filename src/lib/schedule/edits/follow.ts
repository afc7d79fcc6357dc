import type { Work } from '../../async/work';
import type { Refusal } from '../edit';
import { availableAt, watchkeepers } from '../eligibility';
import { isTooLong, limitPassed, TOO_LONG } from '../limits';
import type { VoyageRecord } from '../plan';
import { frozenCount, frozenTo, futureOf, replan, withPlan, type Replanned } from '../planning/replan';
import { keepRolling } from '../rolling';
import type { Step } from './step';

export const unplanned = (record: VoyageRecord): VoyageRecord =>
  withPlan(record, { slots: [], days: [], holes: [], lostEdits: [], generated: false });

/** A draft with too few people goes back to having no schedule, and says which hand edits go with it. */
function* withdraw(record: VoyageRecord, now: number): Work<Replanned> {
  const { lostEdits } = yield* replan({ ...record, crew: [] }, now);
  return { record: unplanned(record), lostEdits: lostEdits.map((edit) => ({ ...edit, cause: 'unavailable' })) };
}

/** Lets the plan follow an edit, unless the edit has passed a limit or left the deck empty. */
export function* follow(record: VoyageRecord, replans: Step['replans'], now: number): Work<Replanned | Refusal> {
  const { voyage, plan } = record;
  const refusal = limitPassed(record);
  if (refusal) return refusal;
  if (!plan.generated || replans === 'nothing') return { record, lostEdits: [] };
  if (voyage.status === 'draft' && watchkeepers(record).length < 2) return yield* withdraw(record, now);
  if (availableAt(record, Math.max(now, frozenTo(record, now))).length === 0) return { code: 'nobodyLeft' };
  // Every watch since the departure would have to be planned.
  if (frozenCount(record, now) === 0 && isTooLong(voyage.startAt, now)) return TOO_LONG;

  const scope = futureOf(record, now);
  if (replans === 'duties') scope.keep = plan.slots.length;
  const planned = yield* replan(record, now, scope);
  return { ...planned, record: yield* keepRolling(planned.record, now) };
}
