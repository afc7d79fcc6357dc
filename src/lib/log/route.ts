import { metresBetween, type Position } from '../geo/position';
import { countUpTo } from '../time/search';
import { FIX_WINDOW_MS, isRough } from './bestFix';
import type { Log } from './log';
import { eastwardDeg, GAP_MS, type Timed } from './track';

/** A point of the track, or, with no run, the position of an entry made while nothing was recorded. */
export type RoutePoint = Timed & { runM: number | null };

function around<Point extends Timed>(points: readonly Point[], at: number) {
  const index = countUpTo(points, at, (point) => point.at);
  return { index, before: points[index - 1], after: points[index] };
}

/** Where the track puts the boat at a moment. It never bridges a gap. */
export function positionOnTrack(track: readonly Timed[], at: number): Position | null {
  const { before, after } = around(track, at);
  if (before && after && after.at - before.at <= GAP_MS) {
    const part = (at - before.at) / (after.at - before.at);
    const lon = before.lon + part * eastwardDeg(before.lon, after.lon);
    return { lat: before.lat + part * (after.lat - before.lat), lon: eastwardDeg(0, lon) };
  }
  const nearest = before && (!after || at - before.at <= after.at - at) ? before : after;
  return nearest && Math.abs(nearest.at - at) <= FIX_WINDOW_MS ? { lat: nearest.lat, lon: nearest.lon } : null;
}

export function routeOf({ entries, track }: Log): RoutePoint[] {
  const extra = entries.flatMap(({ at, position }) =>
    position && !isRough(position) && !positionOnTrack(track, at)
      ? [{ at, lat: position.lat, lon: position.lon, runM: null }]
      : [],
  );
  return [...track, ...extra].sort((a, b) => a.at - b.at);
}

export function legM(from: RoutePoint, to: RoutePoint): number {
  return from.runM === null || to.runM === null ? metresBetween(from, to) : to.runM;
}

/** Whether the way between two neighbours is unknown. */
export function isGap(from: RoutePoint, to: RoutePoint): boolean {
  if (to.at - from.at > GAP_MS || from.runM === null || to.runM === null) return true;
  return to.runM === 0 && from.lat !== to.lat && metresBetween(from, to) > 500;
}

/** Gives the metres sailed from the route's start until any moment. */
export function odometerOf(route: readonly RoutePoint[]): (at: number) => number {
  let sumM = 0;
  const readings = route.map((point, index) => (sumM += index ? legM(route[index - 1] ?? point, point) : 0));
  return (at) => {
    const { index, before, after } = around(route, at);
    const [fromM = 0, toM = 0] = [readings[index - 1], readings[index]];
    return before && after ? fromM + ((toM - fromM) * (at - before.at)) / (after.at - before.at) : fromM;
  };
}
