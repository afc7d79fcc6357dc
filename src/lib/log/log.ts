import { z } from 'zod';

import { logEntrySchema } from './entry';
import { trackPointSchema } from './track';

/** A voyage's entries and track, or a stretch of them, each in time order. */
export const logSchema = z.object({ entries: z.array(logEntrySchema), track: z.array(trackPointSchema) });
export type Log = z.infer<typeof logSchema>;

export const emptyLog = (): Log => ({ entries: [], track: [] });

export const joinLogs = (stretches: readonly Log[]): Log => ({
  entries: stretches.flatMap(({ entries }) => entries),
  track: stretches.flatMap(({ track }) => track),
});
