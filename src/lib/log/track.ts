import { z } from 'zod';

import { METRES_PER_NM, metresBetween, positionSchema, type Position } from '../geo/position';
import { instantSchema } from '../time/instant';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/spans';

/** Points are kept to a second and to about a metre. */
export const STEPS_PER_DEGREE = 1e5;

export const trackPointSchema = positionSchema.extend({
  at: instantSchema,
  /** Metres sailed since the point before. It counts every fix in between, so it can exceed the straight line. */
  runM: z.number().min(0).max(25e6),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export type Timed = Position & { at: number };

/** Even a boat at rest gets a point every ten minutes, so a longer silence means that nothing was recorded. */
export const GAP_MS = 20 * MINUTE_MS;

const FASTEST_KN = 50;

export const metresAt = (speedKn: number, ms: number) => (speedKn * METRES_PER_NM * ms) / HOUR_MS;

export function canSail(from: Timed, to: Timed, allowanceM = 0): boolean {
  return metresBetween(from, to) <= metresAt(FASTEST_KN, to.at - from.at) + allowanceM;
}

// Adding 0 turns −0 into 0.
const rounded = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE + 0;

export function trackPoint({ at, lat, lon }: Timed, runM: number): TrackPoint {
  return { at: at - (at % SECOND_MS), lat: rounded(lat), lon: rounded(lon), runM: Math.round(runM) };
}

/** Degrees east from one longitude to another, the short way round. */
export const eastwardDeg = (from: number, to: number) => ((to - from + 540) % 360) - 180;
