import { z } from 'zod';

import type { Position } from '../geo/position';
import type { OverlayLine, OverlayMarker } from '../map/overlay';
import type { Log } from './log';
import { isGap, routeOf, type RoutePoint } from './route';
import { simplified } from './simplify';
import type { Tally } from './totals';

const TOLERANCE_M = 25;
/** A year's route has to open as quickly as a weekend's. */
const MOST_POINTS_A_DAY = 60;

const flatSchema = z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isFinite));

/** One day as the map draws it. Lines hold latitude and longitude in turn, with a gap after each but the last. */
export const sketchSchema = z.object({
  lines: z.array(flatSchema),
  markers: z.array(z.tuple([z.string(), z.number(), z.number(), z.number()])),
});
export type Sketch = z.infer<typeof sketchSchema>;

export type EntryMarker = OverlayMarker & { at: number };
export type Drawing = { lines: OverlayLine[]; markers: EntryMarker[] };

/** The unbroken parts of a route. */
export function splitAtGaps<Point extends RoutePoint>(route: readonly Point[]): Point[][] {
  const parts: Point[][] = [];
  route.forEach((point, index) => {
    const before = route[index - 1];
    if (!before || isGap(before, point)) parts.push([point]);
    else parts.at(-1)?.push(point);
  });
  return parts;
}

export function sketchOf(log: Log): Sketch {
  const route = routeOf(log);
  const lines = splitAtGaps(route).map((part) => {
    const share = Math.ceil((MOST_POINTS_A_DAY * part.length) / route.length);
    return simplified(part, TOLERANCE_M, share).flatMap(({ lat, lon }) => [lat, lon]);
  });
  const markers = log.entries.flatMap(({ id, at, position }): Sketch['markers'] =>
    position ? [[id, at, position.lat, position.lon]] : [],
  );
  return { lines, markers };
}

/** Joins days, in time order, into the whole route. */
export function drawingOf(days: readonly { sketch: Sketch; tally: Tally }[]): Drawing {
  const lines: { kind: 'route' | 'gap'; points: Position[] }[] = [];
  let here: Position | undefined;
  function lineTo(to: Position, kind: 'route' | 'gap') {
    const line = lines.at(-1);
    if (here?.lat === to.lat && here.lon === to.lon) return;
    if (line?.kind === kind) line.points.push(to);
    else if (here) lines.push({ kind, points: [here, to] });
    here = to;
  }

  let reached: RoutePoint | undefined;
  for (const { sketch, tally } of days) {
    const joined = reached && tally.ends && !isGap(reached, tally.ends[0]);
    sketch.lines.forEach((flat, part) => {
      for (let index = 0; index < flat.length; index += 2) {
        const known = index > 0 || (part === 0 && joined);
        lineTo({ lat: flat[index] ?? 0, lon: flat[index + 1] ?? 0 }, known ? 'route' : 'gap');
      }
    });
    reached = tally.ends?.[1] ?? reached;
  }
  const markers = days.flatMap(({ sketch }) =>
    sketch.markers.map(([id, at, lat, lon]) => ({ id, at, position: { lat, lon } })),
  );
  return { lines, markers };
}
