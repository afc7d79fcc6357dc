import type { Work } from '../../async/work';
import { DAY_MS, HOUR_MS } from '../../time/spans';
import { dateIn, instantIn, shiftDate, type IsoDate } from '../../time/zone';
import type { VoyageSetup } from '../../voyage/voyage';
import { freeDuring, idsOf, watchkeepers } from '../eligibility';
import type { Span } from '../lookup';
import { nightMsOf } from '../nights';
import type { VoyageRecord, WatchSlot } from '../plan';

/** A watch that has its times, and waits for its people. */
export type Opening = Span & {
  nightMs: number;
  /** Who is available, in list order. */
  handIds: string[];
  dog?: 1 | 2;
  /** Those who keep this watch because of a hand edit, and which of them it left on the next watch as well. */
  pin?: Pick<WatchSlot, 'memberIds' | 'why'> & { stayingIds: string[] };
};

const BLOCK_HOURS = [0, 4, 8, 12, 18];
export const BLOCKS_A_DAY = BLOCK_HOURS.length;

/** Enough watches to hold a day, with reliefs and dog watches in it. */
export const DAY_OF_WATCHES = 24;

/** Planning pauses after this many watches, or days. */
export const PAUSE_EVERY = 64;

const blockStartsOn = (timeZone: string, date: IsoDate) => BLOCK_HOURS.map((hour) => instantIn(timeZone, date, hour));

/** Gives the end of the Swedish block that holds each of a rising series of moments. */
function blockEnds(timeZone: string, from: number): (at: number) => number {
  let date = dateIn(timeZone, from);
  let starts = blockStartsOn(timeZone, date);
  return (at) => {
    while (starts.at(-1)! <= at) starts = blockStartsOn(timeZone, (date = shiftDate(date, 1)));
    return starts.find((start) => start > at)!;
  };
}

export function halves(timeZone: string, whole: Opening): [Opening, Opening] {
  const { startAt, endAt, handIds } = whole;
  const middle = (startAt + endAt) / 2;
  const nightMs = nightMsOf(timeZone, { startAt, endAt: middle });
  return [
    { startAt, endAt: middle, nightMs, handIds, dog: 1 },
    { startAt: middle, endAt, nightMs: whole.nightMs - nightMs, handIds, dog: 2 },
  ];
}

/** Lays out the watches that follow `previous`, or the departure, until they reach `until`. */
export function* layOut(record: VoyageRecord, previous: WatchSlot | undefined, until: number): Work<Opening[]> {
  const { voyage, plan } = record;
  const listed = idsOf(watchkeepers(record));
  const watchMs = voyage.watchHours * HOUR_MS;
  let startAt = previous?.endAt ?? voyage.startAt;
  const endOf = voyage.system === 'fixed' ? blockEnds(voyage.timeZone, startAt) : (at: number) => at + watchMs;
  const openings: Opening[] = [];
  while (startAt < until && listed.length > 0) {
    const secondDog = openings.length === 0 && previous?.dog === 1 && voyage.system === 'rotation';
    const endAt = cutAtPlannedEnd(voyage, startAt, secondDog ? startAt + watchMs / 2 : endOf(startAt));
    const span = { startAt, endAt };
    const free = freeDuring(listed, plan.absences, span);
    // Cover comes before a stand-down. Edits refuse to leave nobody, but a file can say anything.
    const handIds = free.length > 0 ? free : listed;
    const opening: Opening = { startAt, endAt, nightMs: nightMsOf(voyage.timeZone, span), handIds };
    if (secondDog) opening.dog = 2;
    if (openings.push(opening) % PAUSE_EVERY === 0) yield;
    startAt = endAt;
  }
  return openings;
}

const cutAtPlannedEnd = ({ endAt: plannedEnd }: VoyageSetup, startAt: number, endAt: number) =>
  plannedEnd !== null && startAt < plannedEnd ? Math.min(endAt, plannedEnd) : endAt;

const DAYS_AHEAD = 14;
/** Shared nights are evened out a week at a time. */
export const WEEK_MS = 7 * DAY_MS;

/**
 * How far the plan must reach, when the watches that have begun end at `frozenTo`.
 * It moves in whole steps, so the plan is the same however often it is asked for.
 */
export function horizon(voyage: VoyageSetup, now: number, frozenTo: number): number {
  const { startAt, endAt } = voyage;
  if (endAt !== null) return endAt + Math.max(0, Math.floor((frozenTo - endAt) / DAY_MS) + 1) * DAY_MS;
  const stepMs = voyage.system === 'rotation' && voyage.shareNights ? WEEK_MS : DAY_MS;
  return startAt + Math.ceil(Math.max(0, now - startAt) / stepMs) * stepMs + DAYS_AHEAD * DAY_MS;
}
