import { countBegun, countOver, dayAt, slotIndexAt, type Span } from '../schedule/lookup';
import type { DutyDay, VoyageRecord, WatchSlot } from '../schedule/plan';
import { dateIn, instantIn, utcOffsetMs, type IsoDate } from '../time/zone';

const BOSUN_FROM_HOUR = 8;
const BOSUN_TO_HOUR = 20;

/** The watch at the top of the list: the one in progress or the next, and the first of a schedule that is over. */
export function openingIndex({ voyage, plan }: VoyageRecord, now: number): number {
  const index = countOver(plan.slots, now);
  return voyage.status === 'finished' || index === plan.slots.length ? 0 : index;
}

/** The watch that is marked "now", or -1. */
export const currentIndex = ({ voyage, plan }: VoyageRecord, now: number): number =>
  voyage.status === 'finished' ? -1 : slotIndexAt(plan.slots, now);

/** The first watch that starts on a date or after it, or else the last. */
export const firstIndexOn = (slots: readonly WatchSlot[], date: IsoDate, timeZone: string): number =>
  Math.min(countBegun(slots, instantIn(timeZone, date) - 1), slots.length - 1);

/** One step back from the watch at `index`: to the start of its day, or from there to the start of the day before. */
export const earlierIndex = (slots: readonly WatchSlot[], index: number, timeZone: string): number =>
  firstIndexOn(slots, dateIn(timeZone, slots[index - 1]!.startAt), timeZone);

export type Galley = { code: 'galley' | 'galleyOnDeck'; memberId: string } | { code: 'noCook' };

/** Who cooks during a watch, or why nobody does. */
export function galleyDuring(slot: WatchSlot, days: readonly DutyDay[]): Galley {
  if (slot.galleyMemberId) return { code: 'galley', memberId: slot.galleyMemberId };
  const memberId = dayAt(days, slot.startAt)?.galleyMemberId;
  return memberId && slot.memberIds.includes(memberId) ? { code: 'galleyOnDeck', memberId } : { code: 'noCook' };
}

/** The bosun's duty whose middle falls on a date of the phone's calendar, which need not be the ship's. */
export function bosunOn({ voyage, plan }: VoyageRecord, date: IsoDate, timeZone: string) {
  const day = dayAt(plan.days, instantIn(timeZone, date, 24 - (BOSUN_FROM_HOUR + BOSUN_TO_HOUR) / 2) - 1);
  if (!day?.bosunMemberId) return null;
  const at = (hour: number) => instantIn(voyage.timeZone, day.date, hour);
  const span: Span = { startAt: at(BOSUN_FROM_HOUR), endAt: at(BOSUN_TO_HOUR) };
  return { memberId: day.bosunMemberId, span };
}

/** Berlin and Stockholm are two zones but one clock. */
export const clocksDiffer = (zone: string, other: string, at: number): boolean =>
  utcOffsetMs(zone, at) !== utcOffsetMs(other, at);
