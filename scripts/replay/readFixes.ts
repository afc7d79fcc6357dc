import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import type { Fix } from '../../src/lib/geo/position';
import { momentSchema } from './scenario';

const HEADER = 'time,lat,lon,accuracy_m';
const USUAL_ACCURACY_M = 5;

/** Matched against a column's name in lower case, without its spaces and punctuation. */
const COLUMNS = [
  /^time(stamp)?(utc)?$/,
  /^lat(itude)?(deg)?$/,
  /^(lon|long|lng|longitude)(deg)?$/,
  /^(horizontal)?acc(uracy)?(m|metres|meters)?$/,
];

function findHeader(lines: string[]) {
  for (const [index, line] of lines.entries()) {
    const { data, meta } = Papa.parse<string[]>(line);
    const names = (data[0] ?? []).map((name) => name.toLowerCase().replace(/[^a-z]/g, ''));
    const columns = COLUMNS.map((pattern) => names.findIndex((name) => pattern.test(name)));
    // Beside other columns, a missing accuracy may only have a name or a unit that is not known here.
    const needed = names.filter(Boolean).length > 3 ? columns : columns.slice(0, 3);
    if (!needed.includes(-1)) return { index, columns, delimiter: meta.delimiter };
  }
  return null;
}

function numberIn(text: string): number | undefined {
  const plain = text.replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : undefined;
}

/** A recorded track, in file order. Lines above the header are skipped. */
export function readFixes(path: string): Fix[] {
  const lines = readFileSync(path, 'utf8')
    .normalize('NFKC')
    .split(/\r\n?|\n/);
  const header = findHeader(lines);
  if (!header) throw new Error(`${path} must be UTF-8 text with the header ${HEADER}`);

  const { data } = Papa.parse<string[]>(lines.slice(header.index + 1).join('\n'), { delimiter: header.delimiter });
  return data.flatMap((cells, row) => {
    if (cells.every((cell) => cell.trim() === '')) return [];
    const [time = '', lat = '', lon = '', accuracy = ''] = header.columns.map((column) => cells[column]?.trim());
    const refuse = (name: string, text: string, example: string): never => {
      throw new Error(`${path}, line ${header.index + row + 2}: ${name} is "${text}", and should be like ${example}`);
    };
    // The position shows which mark is the decimal one, and so whether 1,200 m is more than a kilometre.
    const thousands = `${lat}${lon}`.includes(',') ? /[. ](?=\d{3}\b)/g : /[, ](?=\d{3}\b)/g;
    const accuracyM =
      accuracy === '' ? USUAL_ACCURACY_M : numberIn(accuracy.replace(/ ?m$/, '').replace(thousands, ''));
    return {
      at: momentSchema.safeParse(time).data ?? refuse('time', time, '2027-06-01T10:00:00Z'),
      lat: numberIn(lat) ?? refuse('lat', lat, '54.5'),
      lon: numberIn(lon) ?? refuse('lon', lon, '-10.25'),
      accuracyM: accuracyM ?? refuse('accuracy_m', accuracy, '8, or empty'),
    };
  });
}
