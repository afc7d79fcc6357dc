import { featureCollection, lineString, multiLineString, point, polygon } from '@turf/helpers';
import type { Feature, FeatureCollection } from 'geojson';

import { displaced, lonLat, type Position } from '../geo/position';
import type { Overlay, OverlayLine } from './overlay';
import { radarReachM, wrapLon } from './view';

/** The style picks a shape's layers by its kind. */
export type ShapeKind =
  OverlayLine['kind'] | 'marker' | 'selected' | 'boat' | 'accuracy' | 'circle' | 'breached' | 'range' | 'anchor';

const kind = (name: ShapeKind) => ({ kind: name });

const CIRCLE_STEP_DEG = 5;
/** The anchor's size, as a share of the radar's reach. */
const ANCHOR_SHARE = 0.085;
/** Shank, stock, arms and ring, as x y pairs. A drawn symbol needs no sprite or font. */
// prettier-ignore
const ANCHOR_STROKES: [number, number][][] = [
  [[0, 0.6], [0, -1]],
  [[-0.45, 0.25], [0.45, 0.25]],
  [[-0.9, -0.25], [-0.75, -0.6], [-0.42, -0.88], [0, -1], [0.42, -0.88], [0.75, -0.6], [0.9, -0.25]],
  [[0, 0.6], [-0.22, 0.72], [-0.22, 0.98], [0, 1.1], [0.22, 0.98], [0.22, 0.72], [0, 0.6]],
];

/** Each step goes the short way round, so a line across 180° runs on to 181° instead of back round the world. */
function unwrapped(positions: readonly Position[]): [number, number][] {
  let previous = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
}

function ring(centre: Position, radiusM: number): [number, number][] {
  const steps = Array.from({ length: 360 / CIRCLE_STEP_DEG + 1 }, (_, step) => (step * CIRCLE_STEP_DEG) % 360);
  return unwrapped(steps.map((deg) => displaced(centre, deg, radiusM)));
}

function anchorSymbol(at: Position, sizeM: number): Feature {
  const dLat = displaced(at, 0, sizeM).lat - at.lat;
  const dLon = wrapLon(displaced(at, 90, sizeM).lon - at.lon);
  const strokes = ANCHOR_STROKES.map((stroke) => stroke.map(([x, y]) => [at.lon + x * dLon, at.lat + y * dLat]));
  return multiLineString(strokes, kind('anchor'));
}

export function lineShapes(lines: Overlay['lines'] = []): FeatureCollection {
  const drawable = lines.filter((line) => line.points.length > 1);
  return featureCollection(drawable.map((line) => lineString(unwrapped(line.points), kind(line.kind))));
}

export function markerShapes(markers: Overlay['markers'] = [], selectedId?: string | null): FeatureCollection {
  return featureCollection(
    markers.map(({ id, position }) => point(lonLat(position), kind(id === selectedId ? 'selected' : 'marker'))),
  );
}

/** What changes with every fix. It is kept apart so that a long route is not sent to the map again each time. */
export function liveShapes(boat: Overlay['boat'], anchorage: Overlay['anchorage']): FeatureCollection {
  const shapes: Feature[] = [];
  if (anchorage) {
    const { anchor, radiusM, alarming } = anchorage;
    shapes.push(
      polygon([ring(anchor, radiusM)], kind(alarming ? 'breached' : 'circle')),
      lineString(ring(anchor, radiusM / 2), kind('range')),
      anchorSymbol(anchor, radarReachM(anchorage, boat) * ANCHOR_SHARE),
    );
  }
  if (boat?.accuracyM && boat.accuracyM > 0) shapes.push(polygon([ring(boat, boat.accuracyM)], kind('accuracy')));
  if (boat) shapes.push(point(lonLat(boat), kind('boat')));
  return featureCollection(shapes);
}
