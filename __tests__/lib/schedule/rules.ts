// The rules as checks, written from the outside: they use nothing of the planner's.
import assert from 'node:assert/strict';

import { TZDate } from '@date-fns/tz';

import type { VoyageRecord, WatchSlot } from '../../../src/lib/schedule/plan';
import { HOUR_MS } from '../../../src/lib/time/spans';
import { hoursOf, onDeck } from './ship';

const when = (slot: WatchSlot) => `${new Date(slot.startAt).toISOString()} ${onDeck(slot)}`;

export function shipTime(timeZone: string, date: string, hours: number): number {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year!, month! - 1, day!, hours, timeZone).getTime();
}

export function freeFor(
  { voyage, crew, plan }: VoyageRecord,
  at: number,
  list: 'onWatchList' | 'onGalleyList',
): string[] {
  const away = plan.absences.filter(({ until }) => at < (until ?? Infinity)).map(({ memberId }) => memberId);
  return crew
    .filter((member) => member.leftAt === null && member[list] && !away.includes(member.id))
    .filter((member) => !voyage.skipperMode || member.role !== 'skipper')
    .map((member) => member.id);
}

/** No gap, no overlap and no empty watch, from the departure to beyond `now` and to the planned end. */
export function assertCover({ voyage, plan }: VoyageRecord, now: number): void {
  let coveredTo = voyage.startAt;
  for (const slot of plan.slots) {
    assert.equal(slot.startAt, coveredTo, `gap or overlap at ${when(slot)}`);
    assert(slot.endAt > slot.startAt && slot.memberIds.length > 0, `empty at ${when(slot)}`);
    assert.equal(new Set(slot.memberIds).size, slot.memberIds.length, `twice on ${when(slot)}`);
    assert.equal(slot.why.length, slot.memberIds.length);
    coveredTo = slot.endAt;
  }
  assert(plan.slots.at(-1)!.startAt > now, 'no next watch');
  assert(coveredTo >= (voyage.endAt ?? Math.max(now, voyage.startAt) + 14 * 24 * HOUR_MS), 'ends early');
  plan.days.forEach((day, index) => {
    const previous = plan.days[index - 1];
    assert(previous ? previous.endAt === day.startAt && previous.date < day.date : day.startAt <= voyage.startAt);
  });
  assert(plan.days.at(-1)!.endAt >= coveredTo && plan.days.at(-1)!.startAt < coveredTo, 'days and watches end apart');
}

/** Coming watches are full, have only available people, are not overlong, and are no double watch that could be spared. */
export function assertComingWatches(record: VoyageRecord, now: number): void {
  const { system, watchHours, watchSize } = record.voyage;
  record.plan.slots.forEach((slot, index) => {
    if (slot.startAt <= now) return;
    const free = freeFor(record, slot.startAt, 'onWatchList');
    const size = Math.min(watchSize, free.length);
    assert(
      slot.memberIds.every((id) => free.includes(id)),
      `unavailable on ${when(slot)}`,
    );
    assert(
      system === 'fixed' ? slot.memberIds.length >= size : slot.memberIds.length === size,
      `size of ${when(slot)}`,
    );
    assert(hoursOf(slot) <= (system === 'fixed' ? 7 : watchHours), `overlong at ${when(slot)}`);

    const previous = record.plan.slots[index - 1];
    if (!previous || slot.isManualEdit || previous.isManualEdit) return;
    const rested = free.filter((id) => !previous.memberIds.includes(id));
    const twice = slot.memberIds.some((id) => previous.memberIds.includes(id));
    assert(!twice || rested.length < size, `double watch at ${when(slot)}`);
  });
}

/** A coming watch names the cook of its day unless the cook is on deck or away, and a cook is found if one is free. */
export function assertComingGalley(record: VoyageRecord, now: number): void {
  const { slots, days } = record.plan;
  const cooksAt = (at: number) => freeFor(record, at, 'onGalleyList');
  for (const slot of slots.filter(({ startAt }) => startAt > now)) {
    const cook = days.find((day) => day.startAt <= slot.startAt && slot.startAt < day.endAt)!.galleyMemberId;
    const named = cook && !slot.memberIds.includes(cook) && cooksAt(slot.startAt).includes(cook) ? cook : null;
    assert.equal(slot.galleyMemberId, named, `cook of ${when(slot)}`);
  }
  for (const day of days.filter(({ endAt }) => endAt > now)) {
    const free = cooksAt(Math.max(day.startAt, now, record.voyage.startAt));
    if (day.startAt > now && free.length > 0) assert(free.includes(day.galleyMemberId!), `cook of ${day.date}`);
    if (day.galleyMemberId) assert(cooksAt(day.endAt).includes(day.galleyMemberId), `cook of ${day.date}`);
  }
}

/** What had begun by `now` is as it was. A relief may end the watch in progress. */
export function assertFrozen(before: VoyageRecord, after: VoyageRecord, now: number, relieved = false): void {
  const past = ({ plan }: VoyageRecord) => plan.slots.filter((slot) => (relieved ? slot.endAt : slot.startAt) <= now);
  assert.deepEqual(past(after).slice(0, past(before).length), past(before));
  const over = before.plan.days.filter((day) => day.endAt <= now);
  assert.deepEqual(after.plan.days.slice(0, over.length), over);
}
