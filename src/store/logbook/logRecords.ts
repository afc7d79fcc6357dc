import { z } from 'zod';

import { logEntrySchema, type LogEntry } from '../../lib/log/entry';
import { recorderSchema } from '../../lib/log/recorder';
import { sketchSchema } from '../../lib/log/sketch';
import { tallySchema } from '../../lib/log/totals';
import { DAY_MS } from '../../lib/time/spans';
import type { RecordFormat } from '../storage/recordFormat';
import { voyagePrefix } from '../voyages/voyageKeys';

/** The log is stored by UTC day, counted from 1970, so that moving the ship's clock moves no record. */
export const dayOf = (at: number) => Math.floor(at / DAY_MS);

/** iOS rewrites all its small values with each write, so the summaries of many days share one large one. */
const DAYS_A_BLOCK = 8;

export const logPrefix = (voyageId: string) => `${voyagePrefix(voyageId)}log/`;

export const logKeys = {
  entries: (voyageId: string, day: number) => `${logPrefix(voyageId)}entries/${day}`,
  track: (voyageId: string, day: number) => `${logPrefix(voyageId)}track/${day}`,
  /** The newest points of a day's track. From its first point on, it takes the place of the track. */
  tail: (voyageId: string, day: number) => `${logPrefix(voyageId)}tail/${day}`,
  summaries: (voyageId: string, day: number) => `${logPrefix(voyageId)}summaries/${Math.floor(day / DAYS_A_BLOCK)}`,
  recorder: (voyageId: string) => `${logPrefix(voyageId)}recorder`,
};

export function daysIn(keys: readonly string[]): number[] {
  const days = keys.flatMap((key) => /\/(?:entries|track)\/(\d+)$/.exec(key)?.[1] ?? []);
  return [...new Set(days)].map(Number).sort((a, b) => a - b);
}

export const entriesFormat: RecordFormat<LogEntry[]> = {
  version: 1,
  schema: z.array(logEntrySchema),
  salvage: (data) =>
    Array.isArray(data) ? data.flatMap((entry) => logEntrySchema.safeParse(entry).data ?? []) : undefined,
};

export const trackFormat: RecordFormat<number[]> = {
  version: 1,
  schema: z.custom<number[]>((data) => Array.isArray(data) && data.length % 4 === 0 && data.every(Number.isInteger)),
};

const daySummarySchema = z.object({ tally: tallySchema, sketch: sketchSchema });
export type DaySummary = z.infer<typeof daySummarySchema>;

/** Compiled, since the totals and the map read the summary of every day. */
export const summariesFormat = { version: 1, schema: z.lazy(() => z.compile(z.record(z.string(), daySummarySchema))) };

export const recorderFormat = { version: 1, schema: recorderSchema };
