import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time/spans';
import { dateIn, utcOffsetMs, type IsoDate } from '../lib/time/zone';
import { language, t } from './translate';

const calendars = {
  en: { locale: enGB, day: 'EEE d MMM', date: 'd MMM yyyy', weekday: 'EEEE', shortWeekday: 'EEE' },
  de: { locale: de, day: 'EEE d. MMM', date: 'd. MMM yyyy', weekday: 'EEEE', shortWeekday: 'EEEEEE' },
};

/** "Tue 1 Jun", "1 Jun 2027", "Tuesday" or "Tue". */
export function dateText(date: IsoDate, style: 'day' | 'date' | 'weekday' | 'shortWeekday' = 'day'): string {
  const calendar = calendars[language()];
  return format(parseISO(`${date}T12:00`), calendar[style], { locale: calendar.locale });
}

/** "14:05". Sailors use the 24-hour clock in every language. */
export function clockText(at: number, timeZone: string): string {
  return new Date(at + utcOffsetMs(timeZone, at)).toISOString().slice(11, 16);
}

/** "Tue 1 Jun 14:05". */
export function momentText(at: number, timeZone: string): string {
  return `${dateText(dateIn(timeZone, at))} ${clockText(at, timeZone)}`;
}

/** "14:00–17:00". */
export function spanText({ startAt, endAt }: { startAt: number; endAt: number }, timeZone: string): string {
  return `${clockText(startAt, timeZone)}–${clockText(endAt, timeZone)}`;
}

/** "45 min", "3 h 20 min" or "2 d 4 h". */
export function durationText(ms: number): string {
  const total = Math.max(0, Math.round(ms / MINUTE_MS)) * MINUTE_MS;
  const days = Math.floor(total / DAY_MS);
  const hours = Math.floor((total % DAY_MS) / HOUR_MS);
  const minutes = (total % HOUR_MS) / MINUTE_MS;
  const parts = [
    days > 0 && t('common.days', { days }),
    hours > 0 && t('common.hours', { hours }),
    days === 0 && (minutes > 0 || hours === 0) && t('common.minutes', { minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** "Europe/Stockholm (UTC+2)". */
export function zoneText(timeZone: string, at: number): string {
  const offset = utcOffsetMs(timeZone, at);
  const hours = new Date(Math.abs(offset))
    .toISOString()
    .slice(11, 16)
    .replace(/^0|:00$/g, '');
  const utc = offset === 0 ? 'UTC' : `UTC${offset < 0 ? '−' : '+'}${hours}`;
  // The Etc zones carry the opposite sign in their names, which only confuses.
  return timeZone === 'UTC' || timeZone.startsWith('Etc/') ? utc : `${timeZone.replace(/_/g, ' ')} (${utc})`;
}
