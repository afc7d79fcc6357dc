import type { LostEdit } from '../lib/schedule/change';
import { movedWatches } from '../lib/schedule/compare';
import type { Refusal } from '../lib/schedule/edit';
import type { Span } from '../lib/schedule/lookup';
import type { VoyageRecord } from '../lib/schedule/plan';
import type { PlanWarning } from '../lib/schedule/warnings';
import { daysBetween } from '../lib/scheduleView/grid';
import { HOUR_MS } from '../lib/time/spans';
import { dateIn, type IsoDate } from '../lib/time/zone';
import { scheduleEn } from './en/schedule';
import { listText, namesText } from './listWords';
import { numberText } from './numberWords';
import { clockText, dateText, momentText, spanText } from './timeWords';
import { t } from './translate';

const MOST_MOVED_NAMED = 2;
const DAYS_A_WEEK = 7;

/** "54 h" or "7.5 h": sums of watches are compared in hours, however many days they make. */
export function hoursText(ms: number): string {
  const hours = Math.round((ms / HOUR_MS) * 10) / 10;
  return t('common.hours', { hours: numberText(hours, Number.isInteger(hours) ? 0 : 1) });
}

/** "Tue 1 Jun 14:00–17:00". */
export const watchText = (span: Span, timeZone: string): string =>
  `${dateText(dateIn(timeZone, span.startAt))} ${spanText(span, timeZone)}`;

/** "Tuesday" within a week from `today`, and otherwise "Tue 1 Jun". */
export function nearDayText(date: IsoDate, today: IsoDate): string {
  const ahead = daysBetween(today, date);
  return dateText(date, ahead >= 0 && ahead < DAYS_A_WEEK ? 'weekday' : 'day');
}

/** "Tuesday 02:00", as seen from `now`. */
export const nearMomentText = (at: number, now: number, timeZone: string): string =>
  `${nearDayText(dateIn(timeZone, at), dateIn(timeZone, now))} ${clockText(at, timeZone)}`;

/** "Anna, Ben and 3 more". */
export function fewText<Item>(items: readonly Item[], most: number, textOf: (item: Item) => string): string {
  if (items.length <= most + 1) return listText(items.map(textOf));
  return listText([...items.slice(0, most).map(textOf), t('schedule.more', { count: items.length - most })]);
}

const hasName = (field: string): field is keyof typeof scheduleEn.fields => field in scheduleEn.fields;

export const fieldText = (field: string): string => (hasName(field) ? t(`schedule.fields.${field}`) : field);

export function refusalText(refusal: Refusal, { crew }: VoyageRecord, timeZone: string): string {
  return t(`schedule.refusal.${refusal.code}`, {
    ...refusal,
    ...('at' in refusal && { time: momentText(refusal.at, timeZone) }),
    ...('date' in refusal && { day: dateText(refusal.date) }),
    ...('field' in refusal && { field: fieldText(refusal.field) }),
    ...('memberId' in refusal && { name: namesText(crew, [refusal.memberId]) }),
  });
}

function lostEditText(edit: LostEdit, { crew, voyage }: VoyageRecord, timeZone: string): string {
  const values = { names: namesText(crew, edit.memberIds), cause: t(`schedule.warning.${edit.cause}`) };
  if (edit.duty === 'watch') return t('schedule.warning.lostWatch', { ...values, time: watchText(edit, timeZone) });
  // The middle of the day keeps its date after the ship's clock has moved.
  const date = dateIn(voyage.timeZone, Math.round((edit.startAt + edit.endAt) / 2));
  return t('schedule.warning.lostGalley', { ...values, time: dateText(date) });
}

export function warningText(warning: PlanWarning, record: VoyageRecord, timeZone: string): string {
  switch (warning.code) {
    case 'needsTwo':
      return refusalText(warning, record, timeZone);
    case 'alone':
      return t('schedule.warning.alone', { name: namesText(record.crew, [warning.memberId]) });
    case 'lostEdit':
      return lostEditText(warning.edit, record, timeZone);
    case 'doubleWatch': {
      const [names, count] = [namesText(record.crew, warning.memberIds), warning.memberIds.length];
      return t('schedule.warning.doubleWatch', { names, count, time: watchText(warning, timeZone) });
    }
    case 'unevenSwedish':
      return t('schedule.warning.unevenSwedish', { spread: hoursText(warning.spreadMs) });
    case 'unevenNights': {
      const key = warning.sharing ? 'nightsStillUneven' : 'unevenNights';
      return t(`schedule.warning.${key}`, { spread: hoursText(warning.spreadMs) });
    }
    default:
      return t(`schedule.warning.${warning.code}`, warning);
  }
}

/** Tells the "me" of `after` which of their coming watches differ from `before`. Null if none does. */
export function movedText(before: VoyageRecord, after: VoyageRecord, now: number, timeZone: string): string | null {
  const { meMemberId } = after.voyage;
  if (meMemberId === null) return null;
  const moved = movedWatches(before, after, meMemberId, now);
  const sentences = (['added', 'gone'] as const)
    .filter((side) => moved[side].length > 0)
    .map((side) => {
      const times = fewText(moved[side], MOST_MOVED_NAMED, ({ startAt }) => nearMomentText(startAt, now, timeZone));
      return t(`schedule.moved.${side}`, { times });
    });
  return sentences.length === 0 ? null : [t('schedule.moved.title'), ...sentences].join(' ');
}
