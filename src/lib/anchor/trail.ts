import { type Fix, metresBetween } from '../geo/position';
import { SECOND_MS } from '../time/spans';

export type TrailPoint = Pick<Fix, 'lat' | 'lon' | 'at'>;

const STEP_MS = 10 * SECOND_MS;
const STEP_M = 2;
const MOST_POINTS = 600;

/** Returns the same trail if the fix adds nothing to see. A full trail thins its older half, and so spans the night. */
export function extendTrail(trail: TrailPoint[], { lat, lon, at }: Fix): TrailPoint[] {
  const last = trail.at(-1);
  if (last && (Math.abs(at - last.at) < STEP_MS || metresBetween(last, { lat, lon }) < STEP_M)) return trail;
  const kept = trail.length < MOST_POINTS ? trail : trail.filter((_, i) => i % 2 === 0 || i > MOST_POINTS / 2);
  return kept.concat({ lat, lon, at });
}
