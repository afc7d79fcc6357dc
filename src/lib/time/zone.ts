import { DAY_MS, HOUR_MS, MINUTE_MS } from './spans';

/** A calendar day, as `2027-06-01`. */
export type IsoDate = string;

type Zone = { format: Intl.DateTimeFormat; offsetAtMidnight: Map<number, number> };

const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const fields = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
    const format = new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...fields });
    zone = { format, offsetAtMidnight: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
}

// Reads the digits of a formatted time, because @date-fns/tz needs a polyfill with its own zone data on Hermes.
function measureOffset({ format }: Zone, at: number): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (format.format(at).match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(at / MINUTE_MS) * MINUTE_MS;
}

function offsetOnUtcDay(zone: Zone, utcDay: number): number {
  let offset = zone.offsetAtMidnight.get(utcDay);
  if (offset === undefined) {
    offset = measureOffset(zone, utcDay * DAY_MS);
    zone.offsetAtMidnight.set(utcDay, offset);
  }
  return offset;
}

export function isTimeZone(name: string): boolean {
  try {
    zoneNamed(name);
    return true;
  } catch {
    return false;
  }
}

/** How far the zone's clocks are ahead of UTC. Intl is asked once a day, and each time on a day when clocks change. */
export function utcOffsetMs(timeZone: string, at: number): number {
  const zone = zoneNamed(timeZone);
  const utcDay = Math.floor(at / DAY_MS);
  const offset = offsetOnUtcDay(zone, utcDay);
  return offset === offsetOnUtcDay(zone, utcDay + 1) ? offset : measureOffset(zone, at);
}

export function utcDate(at: number): IsoDate {
  return new Date(at).toISOString().slice(0, 10);
}

export function dateIn(timeZone: string, at: number): IsoDate {
  return utcDate(at + utcOffsetMs(timeZone, at));
}

/** What the zone's clocks show, in hours since midnight: 13.5 is 13:30. */
export function hourIn(timeZone: string, at: number): number {
  return ((at + utcOffsetMs(timeZone, at)) % DAY_MS) / HOUR_MS;
}

export function shiftDate(date: IsoDate, days: number): IsoDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

/**
 * The moment at which the zone's clocks show `hour` on `date`; 24 is the next midnight.
 * A time that occurs twice is the first of the two, and one that the clocks skip moves on by the skip.
 */
export function instantIn(timeZone: string, date: IsoDate, hour = 0): number {
  const wall = Date.parse(date) + Math.round(hour * HOUR_MS);
  const before = utcOffsetMs(timeZone, wall - DAY_MS);
  const after = utcOffsetMs(timeZone, wall + DAY_MS);
  if (before === after || utcOffsetMs(timeZone, wall - before) === before) return wall - before;
  return utcOffsetMs(timeZone, wall - after) === after ? wall - after : wall - before;
}

export function nextFullHour(timeZone: string, now: number): number {
  return now + HOUR_MS - ((now + utcOffsetMs(timeZone, now)) % HOUR_MS);
}
