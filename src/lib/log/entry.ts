import { z } from 'zod';

import { positionSchema } from '../geo/position';
import { instantSchema } from '../time/instant';

const entryPositionSchema = positionSchema.extend({
  source: z.enum(['fix', 'track', 'typed']),
  /** When the fix was taken, and how good it was. Null for the other sources. */
  fixAt: instantSchema.nullable(),
  accuracyM: z.number().min(0).nullable(),
});
export type EntryPosition = z.infer<typeof entryPositionSchema>;

const forecastWindSchema = z.object({ windKn: z.number().min(0), dirDeg: z.number().min(0).max(360).nullable() });
export type ForecastWind = z.infer<typeof forecastWindSchema>;

export const logEntrySchema = z.object({
  /** An automatic entry's id follows from its kind and time, so it is the same on every phone. */
  id: z.string().min(1).max(64),
  at: instantSchema,
  kind: z.enum(['watchChange', 'manual', 'anchorAlarm']),
  position: entryPositionSchema.nullable(),
  /** Who went off watch and who came on, by the names they had then. */
  off: z.array(z.string()),
  on: z.array(z.string()),
  wind: forecastWindSchema.nullable(),
  note: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export function blankEntry(kind: LogEntry['kind'], at: number, id = `${kind}-${at}`): LogEntry {
  return { id, at, kind, position: null, off: [], on: [], wind: null, note: null };
}

export const inLogOrder = (a: LogEntry, b: LogEntry) => a.at - b.at || (a.id < b.id ? -1 : 1);
