import { GOOD_ACCURACY_M } from '../geo/fixes';
import type { Fix } from '../geo/position';
import { MINUTE_MS } from '../time/spans';
import type { EntryPosition } from './entry';

/** A fix further than this from an entry's time says nothing about it. */
export const FIX_WINDOW_MS = 10 * MINUTE_MS;

/** Lower is better. All accurate fixes are equal, and one of unknown accuracy comes last. */
const grade = ({ accuracyM }: Fix) => Math.max(accuracyM ?? Number.MAX_VALUE, GOOD_ACCURACY_M);

/** The nearest in time among the accurate fixes, else the most accurate. The earlier in the list wins a tie. */
export function bestFix(fixes: readonly Fix[], at: number): Fix | null {
  let best: Fix | null = null;
  for (const fix of fixes) {
    const offMs = Math.abs(fix.at - at);
    if (offMs > FIX_WINDOW_MS) continue;
    if (!best || (grade(fix) - grade(best) || offMs - Math.abs(best.at - at)) < 0) best = fix;
  }
  return best;
}

/** Of fixes in time order, the few that can still be the best for a moment to come. */
export function stillUseful(fixes: readonly Fix[]): Fix[] {
  const newestAt = fixes.at(-1)?.at ?? 0;
  const kept: Fix[] = [];
  for (const fix of [...fixes].reverse()) {
    if (newestAt - fix.at > FIX_WINDOW_MS) break;
    if (!kept[0] || grade(fix) < grade(kept[0])) kept.unshift(fix);
  }
  return kept;
}

export function positionOf({ lat, lon, at, accuracyM }: Fix): EntryPosition {
  return { lat, lon, source: 'fix', fixAt: at, accuracyM: accuracyM === null ? null : Math.ceil(accuracyM) };
}

export const isRough = ({ accuracyM }: EntryPosition) => (accuracyM ?? 0) > GOOD_ACCURACY_M;
