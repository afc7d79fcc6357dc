import type { Work } from '../async/work';
import { idsOf, watchkeepers } from './eligibility';
import { countBegun, type Span } from './lookup';
import type { VoyageRecord } from './plan';
import { horizon } from './planning/openings';
import { frozenCount, frozenTo, futureOf, replan, withPlan } from './planning/replan';

function isDue(record: VoyageRecord, now: number): boolean {
  const { voyage, plan } = record;
  if (voyage.status !== 'active') return false;
  const plannedTo = plan.slots.at(-1)?.endAt ?? voyage.startAt;
  return plannedTo < horizon(voyage, now, frozenTo(record, now)) && watchkeepers(record).length > 0;
}

/** Adds watches after the last, as if it had been done the moment it fell due. */
function* extend(record: VoyageRecord, now: number): Work<VoyageRecord> {
  const { voyage, plan } = record;
  const keep = plan.slots.length;
  const last = plan.slots.at(-1);
  // The last day's cook was chosen before all its mealtimes were planned, and is chosen again if there is still time.
  const dueAt = voyage.endAt === null ? (plan.days.at(-1)?.startAt ?? 0) - 1 : (last?.startAt ?? -1);
  const settledAt = Math.min(dueAt, plan.days.at(-1)?.endAt ?? -1);
  return (yield* replan(record, now, { keep, settledAt, cooksFrom: countBegun(plan.slots, settledAt) })).record;
}

/** Keeps an active voyage supplied with watches. It gives back the same object, at once, when none are due. */
export function* keepRolling(record: VoyageRecord, now: number): Work<VoyageRecord> {
  let rolled = record;
  while (isDue(rolled, now)) {
    rolled = yield* extend(rolled, now);
    yield;
  }
  return rolled;
}

function holesIn(spans: readonly Span[], from: number, to: number): Span[] {
  const holes: Span[] = [];
  let coveredTo = from;
  for (const span of spans) {
    if (span.startAt > coveredTo) holes.push({ startAt: coveredTo, endAt: span.startAt });
    coveredTo = span.endAt;
  }
  return coveredTo < to ? [...holes, { startAt: coveredTo, endAt: to }] : holes;
}

/** The first watch says who shares the watches. If it is lost, today's crew stands for them. */
function withFirstRoster(record: VoyageRecord): VoyageRecord {
  const first = record.plan.slots[0];
  const memberIds = idsOf(watchkeepers(record));
  if (!first || first.roster || memberIds.length === 0) return record;
  const roster = { memberIds, watchSize: record.voyage.watchSize };
  return withPlan(record, { slots: [{ ...first, roster }, ...record.plan.slots.slice(1)] });
}

/** After storage has lost days: plans again from the first hole that is not past, and notes those that are. */
export function* mendHoles(record: VoyageRecord, now: number): Work<VoyageRecord> {
  const { voyage, plan } = record;
  if (!plan.generated) return record;
  const finished = voyage.status === 'finished';
  const holes = holesIn(plan.slots, voyage.startAt, finished ? 0 : (voyage.endAt ?? horizon(voyage, 0, 0)));
  const isOpen = (hole: Span) => !finished && (voyage.status === 'draft' || hole.endAt > now);
  const past = holes.filter((hole) => !isOpen(hole));
  const noted = JSON.stringify(past) === JSON.stringify(plan.holes) ? record : withPlan(record, { holes: past });

  const open = holes.find(isOpen);
  const dayLost = holesIn(plan.days, voyage.startAt, plan.slots.at(-1)?.endAt ?? 0).some(isOpen);
  if (!open && !dayLost) return withFirstRoster(noted);
  const keep = open ? countBegun(plan.slots, open.startAt) : plan.slots.length;
  const scope = { ...futureOf(record, now), keep, cooksFrom: Math.min(keep, frozenCount(record, now)) };
  return withFirstRoster((yield* replan(noted, now, scope)).record);
}
