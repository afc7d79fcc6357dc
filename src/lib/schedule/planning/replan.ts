import type { Work } from '../../async/work';
import type { LostEdit } from '../change';
import { countBegun, type Span } from '../lookup';
import type { DutyDay, Plan, VoyageRecord, WatchSlot } from '../plan';
import { planDuties } from './duties';
import { withCooks } from './galley';
import { horizon } from './openings';
import { sameWatch } from './slots';
import { planWatches } from './watches';

export type Replanned = { record: VoyageRecord; lostEdits: LostEdit[] };

export const withPlan = (record: VoyageRecord, changes: Partial<Plan>): VoyageRecord => ({
  ...record,
  plan: { ...record.plan, ...changes },
});

/** How many watches can no longer change. Nothing in a draft has been stood, whatever its dates. */
export const frozenCount = ({ voyage, plan }: VoyageRecord, now: number): number =>
  voyage.status === 'draft' ? 0 : countBegun(plan.slots, now);

/** The end of the watch in progress, or the departure. */
export const frozenTo = (record: VoyageRecord, now: number): number =>
  record.plan.slots[frozenCount(record, now) - 1]?.endAt ?? record.voyage.startAt;

export type Scope = {
  /** How many watches stay. */
  keep: number;
  /** Days over by then stay, and the day in progress then keeps its people. */
  settledAt: number;
  /** The first watch whose cook may change. */
  cooksFrom: number;
};

export function futureOf(record: VoyageRecord, now: number): Scope {
  const keep = frozenCount(record, now);
  return { keep, settledAt: keep > 0 ? now : -1, cooksFrom: keep };
}

/** Puts back the old objects where nothing changed, so that storage and screens can skip them. */
function reuse<Item extends Span>(fresh: Item[], old: Item[], same: (a: Item, b: Item) => boolean): Item[] {
  let next = 0;
  return fresh.map((item) => {
    while (next < old.length && old[next]!.startAt < item.startAt) next++;
    const known = old[next];
    return known && (known === item || same(known, item)) ? known : item;
  });
}

const sameSlot = (a: WatchSlot, b: WatchSlot) => a.galleyMemberId === b.galleyMemberId && sameWatch(a, b);
const sameDay = (a: DutyDay, b: DutyDay) => JSON.stringify(a) === JSON.stringify(b);

/** Plans everything that the scope leaves open, as far ahead as is due at `now`. */
export function* replan(record: VoyageRecord, now: number, scope = futureOf(record, now)): Work<Replanned> {
  const until = horizon(record.voyage, now, frozenTo(record, now));
  const watches = yield* planWatches(record, scope.keep, until);
  const { days, lost } = yield* planDuties(withPlan(record, { slots: watches.slots }), scope.settledAt);
  const changes = {
    slots: reuse(
      withCooks({ ...record.plan, slots: watches.slots, days }, scope.cooksFrom),
      record.plan.slots,
      sameSlot,
    ),
    days: reuse(days, record.plan.days, sameDay),
    generated: true,
  };
  return { record: withPlan(record, changes), lostEdits: [...watches.lost, ...lost] };
}
