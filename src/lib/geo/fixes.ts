import { MINUTE_MS, SECOND_MS } from '../time/spans';
import type { Fix } from './position';

/** How often a fix is needed for each purpose. */
export const FIX_INTERVAL_MS = { log: 2 * MINUTE_MS, anchor: 5 * SECOND_MS };

/** A fix that is worse than this comes from a cell mast or Wi-Fi, not from satellites. */
export const GOOD_ACCURACY_M = 100;

/** Receivers report "no fix" as 0,0, and iOS as a negative accuracy. */
export function isRealFix({ at, lat, lon, accuracyM }: Fix): boolean {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return onEarth && at > 0 && (accuracyM === null || (accuracyM >= 0 && accuracyM < Infinity));
}
