import { HOUR_MS } from '../time/spans';
import type { IsoDate } from '../time/zone';
import { watchkeepers } from './eligibility';
import { limitPassed, type LimitPassed } from './limits';
import { lengthMs } from './lookup';
import type { DutyDay, Plan, VoyageRecord, WatchSlot } from './plan';

export type RecordFault =
  | LimitPassed
  | { code: 'duplicateMember'; name: string }
  /** Named by a watch, a day or a stand-down at that time, but not in the crew. */
  | { code: 'unknownMember'; at: number }
  /** The watch has no length, is overlong, or has someone on it twice. */
  | { code: 'badWatch'; at: number }
  | { code: 'gap'; at: number }
  | { code: 'overlap'; at: number }
  /** Repeated or out of order. */
  | { code: 'badDay'; date: IsoDate }
  | { code: 'nobodyLeft' };

/** The longest block, over the largest change of the clocks. */
const LONGEST_WATCH_MS = 8 * HOUR_MS;

type Known = (ids: readonly (string | null)[] | undefined) => boolean;

function watchFault(slot: WatchSlot, coveredTo: number, holes: Plan['holes'], known: Known): RecordFault | null {
  const { startAt: at, memberIds, roster } = slot;
  if (
    !known(memberIds) ||
    !known([slot.galleyMemberId]) ||
    !known(roster?.memberIds) ||
    !known(roster?.groups?.flat())
  ) {
    return { code: 'unknownMember', at };
  }
  const repeats = memberIds.some((id, index) => memberIds.indexOf(id) < index);
  if (repeats || lengthMs(slot) <= 0 || lengthMs(slot) > LONGEST_WATCH_MS) return { code: 'badWatch', at };
  if (at < coveredTo) return { code: 'overlap', at };
  const covered = at === coveredTo || holes.some((hole) => hole.startAt <= coveredTo && at <= hole.endAt);
  return covered ? null : { code: 'gap', at: coveredTo };
}

function dayFault(day: DutyDay, previous: DutyDay | undefined, known: Known): RecordFault | null {
  if (!known([day.galleyMemberId, day.bosunMemberId]) || !known(day.cookIds) || !known(day.bosunIds)) {
    return { code: 'unknownMember', at: day.startAt };
  }
  const follows = !previous || (previous.date < day.date && previous.endAt <= day.startAt);
  return follows && lengthMs(day) > 0 ? null : { code: 'badDay', date: day.date };
}

function planFault({ voyage, plan }: VoyageRecord, known: Known): RecordFault | null {
  let coveredTo = voyage.startAt;
  for (const slot of plan.slots) {
    const fault = watchFault(slot, coveredTo, plan.holes, known);
    if (fault) return fault;
    coveredTo = slot.endAt;
  }
  const dueTo = plan.generated && voyage.status !== 'finished' ? (voyage.endAt ?? voyage.startAt + 1) : 0;
  if (coveredTo < dueTo) return { code: 'gap', at: coveredTo };
  for (const [index, day] of plan.days.entries()) {
    const fault = dayFault(day, plan.days[index - 1], known);
    if (fault) return fault;
  }
  const stray = plan.absences.find((absence) => !known([absence.memberId]));
  return stray ? { code: 'unknownMember', at: stray.from } : null;
}

/** The first fault of meaning in a record that has passed the schemas, or null. Give a file's record no undo steps. */
export function checkRecord(record: VoyageRecord): RecordFault | null {
  const ids = new Set<string | null>([null]);
  for (const { id, name } of record.crew) {
    if (ids.has(id)) return { code: 'duplicateMember', name };
    ids.add(id);
  }
  const fault = limitPassed(record) ?? planFault(record, (named) => !named || named.every((id) => ids.has(id)));
  if (fault) return fault;
  return record.voyage.status === 'active' && watchkeepers(record).length === 0 ? { code: 'nobodyLeft' } : null;
}
