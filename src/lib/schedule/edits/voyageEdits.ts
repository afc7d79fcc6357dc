import type { Work } from '../../async/work';
import { MINUTE_MS } from '../../time/spans';
import type { Refusal } from '../edit';
import { watchkeepers } from '../eligibility';
import type { Span } from '../lookup';
import { nightMsOf } from '../nights';
import type { VoyageRecord } from '../plan';
import { withPlan, type Replanned } from '../planning/replan';
import { keepRolling } from '../rolling';
import { follow } from './follow';
import { isRefusal } from './step';

/** Without `departNow` the schedule stands as planned, whether its departure is still to come or has passed. */
export function* start(record: VoyageRecord, departNow: boolean, now: number): Work<Replanned | Refusal> {
  const { voyage, plan } = record;
  if (voyage.status !== 'draft') return { code: 'alreadyStarted' };
  const eligible = watchkeepers(record).length;
  if (eligible < 2) return { code: 'needsTwo', eligible };
  const startAt = departNow ? now - (now % MINUTE_MS) : voyage.startAt;
  const draft = withPlan({ ...record, voyage: { ...voyage, startAt } }, { generated: true, undo: [] });
  const planned = yield* follow(draft, plan.generated && startAt === voyage.startAt ? 'nothing' : 'watches', now);
  if (isRefusal(planned)) return planned;
  const active: VoyageRecord = { ...planned.record, voyage: { ...draft.voyage, status: 'active', startedAt: now } };
  return { ...planned, record: yield* keepRolling(active, now) };
}

/** What was stood stays, up to this moment. */
export function end(record: VoyageRecord, now: number): Replanned | Refusal {
  const { voyage, plan } = record;
  if (voyage.status !== 'active') return { code: 'notStarted' };
  const begun = (span: Span) => span.startAt < now;
  const slots = plan.slots.filter(begun).map((slot) => {
    if (slot.endAt <= now) return slot;
    return { ...slot, endAt: now, nightMs: nightMsOf(voyage.timeZone, { startAt: slot.startAt, endAt: now }) };
  });
  const days = slots.length > 0 ? plan.days.filter(begun) : [];
  const finished: VoyageRecord = { ...record, voyage: { ...voyage, status: 'finished', endedAt: now } };
  return { record: withPlan(finished, { slots, days, absences: [], lostEdits: [], undo: [] }), lostEdits: [] };
}
