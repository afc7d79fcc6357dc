import { MINUTE_MS } from '../../time/spans';
import { dateIn, instantIn, shiftDate, type IsoDate } from '../../time/zone';
import type { VoyageSetup } from '../../voyage/voyage';
import { freeDuring } from '../eligibility';
import type { Span } from '../lookup';
import type { VoyageRecord } from '../plan';

export type ShipDay = Span & { date: IsoDate };

/** Today keeps its date and its start when the ship's clock moves, and ends at its midnight on the new clock. */
export function todayOn(timeZone: string, { date, startAt, endAt }: ShipDay, now: number): ShipDay {
  const midnight = instantIn(timeZone, date, 24);
  const soonest = (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
  return { date, startAt, endAt: Math.max(midnight, Math.min(soonest, endAt)) };
}

/** The days that follow `previous`, or that begin with the day of departure, up to the one that holds `until`. */
export function shipDaysAfter(voyage: VoyageSetup, previous: ShipDay | undefined, until: number): ShipDay[] {
  const { timeZone } = voyage;
  const days: ShipDay[] = [];
  let startAt = previous?.endAt ?? instantIn(timeZone, dateIn(timeZone, voyage.startAt));
  let date = dateIn(timeZone, startAt);
  if (previous && date <= previous.date) date = shiftDate(previous.date, 1);
  while (startAt < until) {
    const endAt = instantIn(timeZone, date, 24);
    days.push({ date, startAt, endAt });
    startAt = endAt;
    date = shiftDate(date, 1);
  }
  return days;
}

const SUPPER_HOUR = 18;

/** Those of `ids` who are available for all that is left of a day. Failing them, those who are back by supper. */
export function freeForDay({ voyage, plan }: VoyageRecord, ids: string[], day: ShipDay, now: number): string[] {
  const freeFrom = (at: number) =>
    freeDuring(ids, plan.absences, { startAt: Math.max(at, now, voyage.startAt), endAt: day.endAt });
  const allDay = freeFrom(day.startAt);
  return allDay.length > 0 || ids.length === 0 ? allDay : freeFrom(instantIn(voyage.timeZone, day.date, SUPPER_HOUR));
}
