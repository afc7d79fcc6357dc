import { displaced, metresBetween, type Position } from '../geo/position';
import type { Overlay, OverlayMarker } from './overlay';

/** The map always has north up. */
export type MapView = { centre: Position; zoom: number };
export type MapSize = { width: number; height: number };

export const MAX_ZOOM = 20;
/** A short route is shown no closer than this, so that some coast stands beside it. */
const CLOSEST_ROUTE_ZOOM = 11;
const WORLD_POINTS = 512;
const EQUATOR_M = 40_075_017;
const MERCATOR_LIMIT_DEG = 85.0511;
const MARGIN_POINTS = 28;
/** Half of a touch target. */
const FINGER_POINTS = 24;
const RADIANS = Math.PI / 180;
const WORLD: MapView = { centre: { lat: 30, lon: 0 }, zoom: 0 };

export const wrapLon = (lon: number) => lon - 360 * Math.round(lon / 360);

/** Mercator's northing, in widths of the world. */
function northing(lat: number): number {
  const limited = Math.max(-MERCATOR_LIMIT_DEG, Math.min(MERCATOR_LIMIT_DEG, lat));
  return Math.asinh(Math.tan(limited * RADIANS)) / (2 * Math.PI);
}

const latitudeOf = (north: number) => Math.atan(Math.sinh(north * 2 * Math.PI)) / RADIANS;

export function metresPerPoint({ centre, zoom }: MapView): number {
  return (EQUATOR_M * Math.cos(centre.lat * RADIANS)) / (WORLD_POINTS * 2 ** zoom);
}

/** How far apart two places lie on the screen, in points. */
function apart(a: Position, b: Position, zoom: number): MapSize {
  const world = WORLD_POINTS * 2 ** zoom;
  return {
    width: (Math.abs(wrapLon(a.lon - b.lon)) / 360) * world,
    height: Math.abs(northing(a.lat) - northing(b.lat)) * world,
  };
}

/** The shortest stretch of longitude that holds every position is the world less its widest empty stretch. */
function lonRange(positions: Position[]): { west: number; spanDeg: number } {
  const lons = Float64Array.from(positions, ({ lon }) => lon).sort();
  let previous = (lons[lons.length - 1] ?? 0) - 360;
  let range = { west: 0, spanDeg: Infinity };
  for (const lon of lons) {
    const spanDeg = 360 - (lon - previous);
    if (spanDeg < range.spanDeg) range = { west: lon, spanDeg: Math.max(0, spanDeg) };
    previous = lon;
  }
  return range;
}

function enclosing(positions: Position[], size: MapSize, closestZoom: number): MapView {
  const { west, spanDeg } = lonRange(positions);
  const top = northing(positions.reduce((most, { lat }) => Math.max(most, lat), -90));
  const bottom = northing(positions.reduce((least, { lat }) => Math.min(least, lat), 90));
  const room = (points: number) => Math.max(1, points - 2 * MARGIN_POINTS) / WORLD_POINTS;
  const zoom = Math.log2(Math.min(room(size.width) / (spanDeg / 360), room(size.height) / (top - bottom)));
  return {
    centre: { lat: latitudeOf((top + bottom) / 2), lon: wrapLon(west + spanDeg / 2) },
    zoom: Math.max(0, Math.min(closestZoom, zoom)),
  };
}

/** How far round the anchor the radar looks: to the circle, or to the boat once it is outside. */
export function radarReachM({ anchor, radiusM }: NonNullable<Overlay['anchorage']>, boat: Overlay['boat']): number {
  return Math.max(radiusM, boat ? metresBetween(anchor, boat) : 0);
}

/** The view that shows the anchorage with the anchor in the middle, or else all of the overlay. */
export function fitView({ lines = [], markers = [], boat, anchorage }: Overlay, size: MapSize): MapView {
  if (anchorage) {
    const rim = [0, 90, 180, 270].map((deg) => displaced(anchorage.anchor, deg, radarReachM(anchorage, boat)));
    return enclosing(rim, size, MAX_ZOOM);
  }
  const positions = lines
    .flatMap((line) => line.points)
    .concat(
      markers.map((marker) => marker.position),
      boat ?? [],
    );
  return positions.length > 0 ? enclosing(positions, size, CLOSEST_ROUTE_ZOOM) : WORLD;
}

export function isInView(position: Position, view: MapView, size: MapSize): boolean {
  const { width, height } = apart(position, view.centre, view.zoom);
  return width <= size.width / 2 - FINGER_POINTS && height <= size.height / 2 - FINGER_POINTS;
}

/** The nearest marker under a finger. Of several in one place, the last, which is drawn on top. */
export function markerAt(tap: Position, markers: readonly OverlayMarker[], zoom: number): OverlayMarker | undefined {
  let nearest: OverlayMarker | undefined;
  let reach = FINGER_POINTS;
  for (const marker of markers) {
    const { width, height } = apart(tap, marker.position, zoom);
    const points = Math.hypot(width, height);
    if (points <= reach) [nearest, reach] = [marker, points];
  }
  return nearest;
}
