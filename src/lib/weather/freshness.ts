import type { Fix, Position } from '../geo/position';
import { HOUR_MS, MINUTE_MS } from '../time/spans';
import type { Forecast } from './forecast';
import { milesFrom } from './outlook';

const RECENT_FIX_MS = 15 * MINUTE_MS;
const FRESH_MS = HOUR_MS;
const FRESH_NM = 10;

/** The fix, if it still says where the boat is. */
export function recentFix(fix: Fix | null, now: number): Fix | null {
  return fix && Math.abs(now - fix.at) <= RECENT_FIX_MS ? fix : null;
}

export function isFresh(forecast: Forecast | null, boat: Position, now: number): boolean {
  return forecast !== null && Math.abs(now - forecast.fetchedAt) < FRESH_MS && milesFrom(forecast, boat) < FRESH_NM;
}
