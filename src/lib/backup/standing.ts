import { z } from 'zod';

import { isDue } from '../time/isDue';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/spans';

/** Edits come in bursts. */
export const SETTLE_MS = 20 * SECOND_MS;
/** A log under way grows every two minutes and is sent whole, so a larger one is sent less often. */
const LOG_BYTES_AN_HOUR = 50_000;
const LONGEST_RETRY_MS = 2 * HOUR_MS;
const AFTER_FAILURE_MS = 6 * HOUR_MS;

const failureSchema = z.enum([
  'refused',
  'invalid',
  'archiveTooLarge',
  'tooManyArchives',
  'installFull',
  'serverFull',
  'unreadable',
]);
export type BackupFailure = z.infer<typeof failureSchema>;

/** Where one voyage stands with its backup. */
export const standingSchema = z.object({
  /** `removed`: the user deleted the backup. `kept`: the backup may hold what this phone lost, and is not replaced. */
  state: z.enum(['pending', 'saved', 'failed', 'removed', 'kept']),
  failure: failureSchema.nullable(),
  savedAt: z.number().nullable(),
  sizeBytes: z.number(),
  dueAt: z.number(),
  /** Uploads begun since the last answer. */
  tries: z.number(),
  /** How many of the voyage's records had been set aside as damaged when its backup was last known to be no better. */
  damagedRecords: z.number(),
});
export type Standing = z.infer<typeof standingSchema>;

export const NEVER_SENT: Standing = {
  state: 'pending',
  failure: null,
  savedAt: null,
  sizeBytes: 0,
  dueAt: 0,
  tries: 0,
  damagedRecords: 0,
};

export type Change = 'edit' | 'logUnderWay';

export const isWaiting = ({ state }: Standing) => state === 'pending' || state === 'failed';
export const isDueAt = (standing: Standing, now: number) => isWaiting(standing) && isDue(standing.dueAt, now, DAY_MS);

/** Returns the same standing when the change makes no difference to it. */
export function afterChange(standing: Standing, change: Change, now: number): Standing {
  const restMs = Math.min(DAY_MS, Math.max(1, standing.sizeBytes / LOG_BYTES_AN_HOUR) * HOUR_MS);
  const dueAt = change === 'edit' ? now + SETTLE_MS : (standing.savedAt ?? now) + restMs;
  if (standing.state === 'saved' || standing.state === 'removed') return { ...standing, state: 'pending', dueAt };
  const sooner = change === 'edit' && standing.state === 'pending' && dueAt < standing.dueAt;
  return sooner ? { ...standing, dueAt } : standing;
}

export const retryAt = (tries: number, now: number) => now + Math.min(LONGEST_RETRY_MS, MINUTE_MS * 2 ** tries);

export const afterFailure = (standing: Standing, failure: BackupFailure, now: number): Standing => ({
  ...standing,
  state: 'failed',
  failure,
  tries: 0,
  dueAt: now + AFTER_FAILURE_MS,
});
