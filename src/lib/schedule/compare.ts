import { fairnessTable, type FairnessRow } from './fairness';
import { countBegun, type Span } from './lookup';
import type { VoyageRecord, WatchSlot } from './plan';
import { doublesByHand, shortestRests, type DoubleWatch } from './stints';

type BeforeAfter<Value> = { before: Value; after: Value };

export type MemberEffect = {
  memberId: string;
  /** Over the whole voyage. */
  deckMs: BeforeAfter<number>;
  nightMs: BeforeAfter<number>;
  galleyDays: BeforeAfter<number>;
  /** Before any coming watch. */
  shortestRestMs: BeforeAfter<number | null>;
};

export type Effect = {
  /** Those whose coming watches or galley days differ, in list order. */
  members: MemberEffect[];
  /** The double watches that the change arranges. */
  doubles: DoubleWatch[];
};

export type MovedWatches = { gone: Span[]; added: Span[] };

const keyOf = ({ startAt, memberIds }: DoubleWatch) => [startAt, ...memberIds].join();

/** The watches of `slots` after `now` and before `until`, each with those whom `others` do not have on it. */
function onlyIn(slots: WatchSlot[], others: WatchSlot[], now: number, until: number) {
  const found: (Span & { memberIds: string[] })[] = [];
  let next = countBegun(others, now);
  for (let index = countBegun(slots, now); index < slots.length && slots[index]!.startAt < until; index++) {
    const { startAt, endAt, memberIds } = slots[index]!;
    while (next < others.length && others[next]!.startAt < startAt) next++;
    const other = others[next];
    if (other === slots[index]) continue;
    const same = other?.startAt === startAt && other.endAt === endAt ? other.memberIds : [];
    found.push({ startAt, endAt, memberIds: memberIds.filter((id) => !same.includes(id)) });
  }
  return found;
}

/** Only as far as both plans reach: a watch that is added at the end has not moved. */
function differences(before: VoyageRecord, after: VoyageRecord, now: number) {
  const [old, fresh] = [before.plan.slots, after.plan.slots];
  const until = Math.min(old.at(-1)?.endAt ?? 0, fresh.at(-1)?.endAt ?? 0);
  return { gone: onlyIn(old, fresh, now, until), added: onlyIn(fresh, old, now, until) };
}

/** Which of someone's coming watches a change took away, and which it gave them. */
export function movedWatches(before: VoyageRecord, after: VoyageRecord, memberId: string, now: number): MovedWatches {
  const { gone, added } = differences(before, after, now);
  const own = (watches: typeof gone) =>
    watches.filter((watch) => watch.memberIds.includes(memberId)).map(({ startAt, endAt }) => ({ startAt, endAt }));
  return { gone: own(gone), added: own(added) };
}

function figuresOf(record: VoyageRecord, now: number) {
  const rows = new Map<string, FairnessRow>(fairnessTable(record, now).rows.map((row) => [row.memberId, row]));
  const rests = shortestRests(record.plan.slots, now);
  return (id: string) => {
    const { stoodMs = 0, plannedMs = 0, nightMs = 0, galleyDays = 0 } = rows.get(id) ?? {};
    return { deckMs: stoodMs + plannedMs, nightMs, galleyDays, shortestRestMs: rests.get(id) ?? null };
  };
}

/** What a change does to hours and rest. `after` is the record that `applyEdit` returned for `before`. */
export function effectOf(before: VoyageRecord, after: VoyageRecord, now: number): Effect {
  const { gone, added } = differences(before, after, now);
  const touched = new Set<string | null | undefined>([...gone, ...added].flatMap((watch) => watch.memberIds));
  const cookOn = new Map(before.plan.days.map((day) => [day.date, day.galleyMemberId]));
  for (const { date, galleyMemberId } of after.plan.days) {
    if (cookOn.get(date) !== galleyMemberId) touched.add(galleyMemberId).add(cookOn.get(date));
  }
  const [oldFigures, newFigures] = [figuresOf(before, now), figuresOf(after, now)];
  const members = after.crew
    .filter((member) => touched.has(member.id))
    .map(({ id }): MemberEffect => {
      const [old, fresh] = [oldFigures(id), newFigures(id)];
      return {
        memberId: id,
        deckMs: { before: old.deckMs, after: fresh.deckMs },
        nightMs: { before: old.nightMs, after: fresh.nightMs },
        galleyDays: { before: old.galleyDays, after: fresh.galleyDays },
        shortestRestMs: { before: old.shortestRestMs, after: fresh.shortestRestMs },
      };
    });
  const doublesIn = ({ plan }: VoyageRecord) => doublesByHand(plan.slots, countBegun(plan.slots, now));
  const known = new Set(doublesIn(before).map(keyOf));
  return { members, doubles: doublesIn(after).filter((double) => !known.has(keyOf(double))) };
}
