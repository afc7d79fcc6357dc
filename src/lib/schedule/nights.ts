import { DAY_MS, HOUR_MS } from '../time/spans';
import { dateIn, instantIn, shiftDate, utcOffsetMs } from '../time/zone';
import { overlapMs, type Span } from './lookup';

export const NIGHT_FROM_HOUR = 22;
export const NIGHT_TO_HOUR = 6;

const EVENING_MS = (24 - NIGHT_FROM_HOUR) * HOUR_MS;
const NIGHT_MS = EVENING_MS + NIGHT_TO_HOUR * HOUR_MS;

/** All the night that a clock which never changes has shown up to a reading. */
function nightUpTo(reading: number): number {
  const sinceDusk = reading + EVENING_MS;
  return Math.floor(sinceDusk / DAY_MS) * NIGHT_MS + Math.min(sinceDusk % DAY_MS, NIGHT_MS);
}

/** The real time that a span of up to a day lies between 22 and 06 on the ship's clock. */
export function nightMsOf(timeZone: string, span: Span): number {
  const offset = utcOffsetMs(timeZone, span.startAt);
  if (offset === utcOffsetMs(timeZone, span.endAt)) {
    return nightUpTo(span.endAt + offset) - nightUpTo(span.startAt + offset);
  }
  const date = dateIn(timeZone, span.startAt);
  const hourOn = (days: number, hour: number) => instantIn(timeZone, shiftDate(date, days), hour);
  return [-1, 0, 1].reduce(
    (sum, days) => sum + overlapMs(span, hourOn(days, NIGHT_FROM_HOUR), hourOn(days + 1, NIGHT_TO_HOUR)),
    0,
  );
}
