import type { Fix } from '../geo/position';
import { MINUTE_MS } from '../time/spans';

const WORST_ACCURACY_M = 100;

/** Whether a fix could be a real position at all. The comparisons are written so that NaN fails them. */
export function isPlausible({ lat, lon, at, accuracyM }: Fix, now: number): boolean {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  const sharp = accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M);
  return onEarth && sharp && at <= now + MINUTE_MS;
}

/** Only the time tells a repeated fix from a new one: a boat at rest gives equal coordinates. */
export function isUsable(fix: Fix, latest: Fix | null, armedAt: number, now: number): boolean {
  return isPlausible(fix, now) && fix.at >= armedAt && (latest === null || fix.at > latest.at);
}
