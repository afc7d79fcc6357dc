import { unparse } from 'papaparse';

import { formatPosition } from '../geo/coordinates';
import { METRES_PER_NM } from '../geo/position';
import { utcOffsetMs } from '../time/zone';
import { logDays } from './days';
import type { Log } from './log';

const COLUMNS = [
  'time_utc',
  'ship_time',
  'kind',
  'position',
  'lat',
  'lon',
  'accuracy_m',
  'off_watch',
  'on_watch',
  'distance_nm',
  'course_deg',
  'speed_kn',
  'forecast_wind_kn',
  'forecast_wind_from_deg',
  'note',
];

/** A spreadsheet runs text that starts like this. The library's own pattern misses a note of several lines. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

// Numbers stay numbers, so that a southern latitude is not taken for a formula.
const figure = (value: number | null | undefined, decimals: number) =>
  typeof value === 'number' ? Number(value.toFixed(decimals)) : null;

/** One row for each entry. The byte-order mark makes Excel read it as UTF-8. */
export function csvOf(log: Log, timeZone: string): string {
  const lines = logDays(log, timeZone, true).flatMap((day) => day.lines);
  const data = lines.map(({ entry: { at, kind, position, off, on, wind, note }, leg }) => [
    `${new Date(at).toISOString().slice(0, 19)}Z`,
    new Date(at + utcOffsetMs(timeZone, at)).toISOString().slice(0, 16).replace('T', ' '),
    kind,
    position && formatPosition(position),
    figure(position?.lat, 6),
    figure(position?.lon, 6),
    figure(position?.accuracyM, 0),
    off.join(', '),
    on.join(', '),
    figure(leg && leg.distanceM / METRES_PER_NM, 2),
    figure(leg?.courseDeg, 0),
    figure(leg?.speedKn, 1),
    figure(wind?.windKn, 0),
    figure(wind?.dirDeg, 0),
    note,
  ]);
  // Quotes keep a semicolon from starting a new cell where that is the separator.
  const quotes = (value: unknown) => typeof value === 'string' && value.includes(';');
  return `\ufeff${unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA, quotes })}\r\n`;
}
