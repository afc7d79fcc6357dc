import { GOOD_ACCURACY_M } from '../geo/fixes';
import { metresBetween, type Fix } from '../geo/position';
import { countUpTo } from '../time/search';
import { MINUTE_MS } from '../time/spans';
import { canSail, trackPoint, type TrackPoint } from './track';
import { DETOUR, STEP_M, type TrackEdits } from './tracker';

const CLEARANCE_MS = 1.5 * MINUTE_MS;

/** Fills holes in the track with fixes that arrived after newer ones. Repeated and bad fixes change nothing. */
export function fillHoles(stored: readonly TrackPoint[], late: readonly Fix[]): TrackEdits {
  const track = [...stored];
  const edits: TrackEdits = new Map();
  for (const fix of late) {
    const index = countUpTo(track, fix.at, (point) => point.at);
    const [before, after] = [track[index - 1], track[index]];
    if (!before || !after || (fix.accuracyM ?? 0) > GOOD_ACCURACY_M) continue;
    if (Math.min(fix.at - before.at, after.at - fix.at) < CLEARANCE_MS) continue;
    const [toM, fromM] = [metresBetween(before, fix), metresBetween(fix, after)];
    const onTheWay = Math.min(toM, fromM) > STEP_M && toM + fromM <= DETOUR * metresBetween(before, after);
    if (!onTheWay || !canSail(before, fix) || !canSail(fix, after)) continue;
    const points = [trackPoint(fix, toM), trackPoint(after, fromM)];
    track.splice(index, 1, ...points);
    for (const point of points) edits.set(point.at, point);
  }
  return edits;
}
