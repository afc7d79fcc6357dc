import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

import type { Fix } from '../../src/lib/geo/position';
import { momentSchema } from './scenario';

const USUAL_ACCURACY_M = 5;

const numberSchema = z
  .string()
  .transform((text) => (text === '' ? NaN : Number(text.replace(',', '.'))))
  .pipe(z.number({ error: 'Expected a number' }));

const rowSchema = z.object({
  time: momentSchema,
  lat: numberSchema,
  lon: numberSchema,
  accuracy_m: z.union([z.literal(''), numberSchema]).optional(),
});

/** A recorded track, in file order. */
export function readFixes(path: string): Fix[] {
  const { data } = Papa.parse<unknown>(readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (text) => text.trim(),
  });
  return data.map((fields, index) => {
    const row = rowSchema.safeParse(fields);
    if (!row.success) {
      throw new Error(
        `${path}, fix ${index + 1} under the header time,lat,lon,accuracy_m:\n${z.prettifyError(row.error)}`,
      );
    }
    const { time, lat, lon, accuracy_m: accuracyM } = row.data;
    return { at: time, lat, lon, accuracyM: typeof accuracyM === 'number' ? accuracyM : USUAL_ACCURACY_M };
  });
}
