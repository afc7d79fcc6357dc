import { GOOD_ACCURACY_M, isRealFix } from '../geo/fixes';
import type { Fix } from '../geo/position';
import { MINUTE_MS } from '../time/spans';

export function isPlausible(fix: Fix, now: number): boolean {
  return isRealFix(fix) && (fix.accuracyM ?? GOOD_ACCURACY_M) <= GOOD_ACCURACY_M && fix.at <= now + MINUTE_MS;
}

/** Only the time tells a repeated fix from a new one: a boat at rest gives equal coordinates. */
export function isUsable(fix: Fix, latest: Fix | null, armedAt: number, now: number): boolean {
  return isPlausible(fix, now) && fix.at >= armedAt && (latest === null || fix.at > latest.at);
}
