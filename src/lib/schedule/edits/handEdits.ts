import type { IsoDate } from '../../time/zone';
import type { EditOf, Refusal } from '../edit';
import { cooks, freeDuring, idsOf, watchkeepers } from '../eligibility';
import { countBegun, slotAt, type Span } from '../lookup';
import type { DutyDay, Reason, VoyageRecord, WatchSlot } from '../plan';
import { withCooks } from '../planning/galley';
import { frozenCount, withPlan } from '../planning/replan';
import { isRefusal, type Attempt } from './step';

function comingWatch({ plan }: VoyageRecord, at: number, now: number): WatchSlot | Refusal {
  const slot = slotAt(plan.slots, at);
  if (slot?.startAt !== at) return { code: 'noSuchWatch', at };
  return at > now ? slot : { code: 'watchBegun', at };
}

function firstUnavailable({ plan }: VoyageRecord, rota: string[], ids: string[], span: Span): Refusal | undefined {
  const free = freeDuring(rota, plan.absences, span);
  const memberId = ids.find((id) => !free.includes(id));
  return memberId === undefined ? undefined : { code: 'unavailable', memberId };
}

function replaced<Item extends Span>(items: Item[], changed: Item[]): Item[] {
  const all = [...items];
  for (const item of changed) all[countBegun(items, item.startAt) - 1] = item;
  return all;
}

/** Puts watches and days in the place of those with the same start, and lets the coming watches name their cooks. */
export function withChanged(record: VoyageRecord, now: number, slots: WatchSlot[], days: DutyDay[]): VoyageRecord {
  const plan = { ...record.plan, slots: replaced(record.plan.slots, slots), days: replaced(record.plan.days, days) };
  return withPlan(record, { days: plan.days, slots: withCooks(plan, frozenCount(record, now)) });
}

function manned(slot: WatchSlot, memberIds: string[], why: Reason[] = memberIds.map(() => 'byHand')): WatchSlot {
  return { ...slot, memberIds, why, isManualEdit: true };
}

export function swap(record: VoyageRecord, edit: EditOf<'swap'>, now: number): Attempt {
  const first = comingWatch(record, Math.min(...edit.slots), now);
  const second = comingWatch(record, Math.max(...edit.slots), now);
  if (isRefusal(first)) return first;
  if (isRefusal(second)) return second;
  const within = (a: WatchSlot, b: WatchSlot) => a.memberIds.every((id) => b.memberIds.includes(id));
  if (within(first, second) && within(second, first)) return { code: 'samePeople' };
  const rota = idsOf(watchkeepers(record));
  const refusal =
    firstUnavailable(record, rota, first.memberIds, second) ?? firstUnavailable(record, rota, second.memberIds, first);
  if (refusal) return refusal;
  const side = ({ startAt, memberIds }: WatchSlot) => ({ startAt, memberIds });
  return {
    record: withChanged(record, now, [manned(first, second.memberIds), manned(second, first.memberIds)], []),
    change: { kind: 'swapped', first: side(first), second: side(second) },
    replans: 'nothing',
  };
}

export function assign(record: VoyageRecord, { slotAt: at, outId, inId }: EditOf<'assign'>, now: number): Attempt {
  const slot = comingWatch(record, at, now);
  if (isRefusal(slot)) return slot;
  if (!slot.memberIds.includes(outId)) return { code: 'notOnWatch', memberId: outId };
  if (slot.memberIds.includes(inId)) return { code: 'alreadyOnWatch', memberId: inId };
  const refusal = firstUnavailable(record, idsOf(watchkeepers(record)), [inId], slot);
  if (refusal) return refusal;
  const memberIds = slot.memberIds.map((id) => (id === outId ? inId : id));
  const why = slot.memberIds.map((id, index) => (id === outId ? undefined : slot.why[index]) ?? 'byHand');
  return {
    record: withChanged(record, now, [manned(slot, memberIds, why)], []),
    change: { kind: 'assigned', slotAt: at, outId, inId },
    replans: 'nothing',
  };
}

function galleyDay({ plan }: VoyageRecord, date: IsoDate, now: number): { day: DutyDay; memberId: string } | Refusal {
  const day = plan.days.find((other) => other.date === date);
  if (!day) return { code: 'noSuchDay', date };
  if (day.endAt <= now) return { code: 'dayOver', date };
  return day.galleyMemberId === null ? { code: 'noCookThatDay', date } : { day, memberId: day.galleyMemberId };
}

export function tradeGalley(record: VoyageRecord, { dates }: EditOf<'tradeGalley'>, now: number): Attempt {
  const [earlier, later] = dates[0] < dates[1] ? dates : [dates[1], dates[0]];
  const first = galleyDay(record, earlier, now);
  const second = galleyDay(record, later, now);
  if (isRefusal(first)) return first;
  if (isRefusal(second)) return second;
  if (first.memberId === second.memberId) return { code: 'samePeople' };
  const days = [
    { ...first.day, galleyMemberId: second.memberId, isManualEdit: true },
    { ...second.day, galleyMemberId: first.memberId, isManualEdit: true },
  ];
  for (const { galleyMemberId, startAt, endAt } of days) {
    const span = { startAt: Math.max(startAt, now, record.voyage.startAt), endAt };
    const refusal = firstUnavailable(record, idsOf(cooks(record)), [galleyMemberId], span);
    if (refusal) return refusal;
  }
  const side = ({ day, memberId }: typeof first) => ({ date: day.date, memberId });
  return {
    record: withChanged(record, now, [], days),
    change: { kind: 'galleyTraded', first: side(first), second: side(second) },
    replans: 'nothing',
  };
}
