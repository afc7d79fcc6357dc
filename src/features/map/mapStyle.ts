import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type { ShapeKind } from '../../lib/map/shapes';
import type { Palette } from '../../theme/palettes';

/** From here on the coastline's errors would put a boat at anchor on dry land, so it has faded out. */
export const NO_COAST_ZOOM = 13;

/** From the bottom up. */
export const SOURCES = ['lines', 'markers', 'live'] as const;
export type SourceName = (typeof SOURCES)[number];

/** MapLibre's usual simplifying gives the anchor circle corners. */
export const SOURCE_TOLERANCE = 0.05;

type OverlayLayer = CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification;

type DotSize = number | ExpressionSpecification;

/** Across an ocean the entries lie closer than their dots are wide, and would bury the route. */
const shrinking = (size: number): DotSize => ['interpolate', ['linear'], ['zoom'], 2, size / 4, 5, size];

/** Sea and land. It has no labels or icons, and so needs no glyphs or sprites. `coastUri` is null if the archive is missing. */
export function baseStyle(colors: Palette, coastUri: string | null): StyleSpecification {
  const sea = { id: 'sea', type: 'background', paint: { 'background-color': colors.sea } } as const;
  if (!coastUri) return { version: 8, sources: {}, layers: [sea] };

  const land = { source: 'coast', 'source-layer': 'land', maxzoom: NO_COAST_ZOOM };
  return {
    version: 8,
    sources: { coast: { type: 'vector', url: `pmtiles://${coastUri}` } },
    layers: [
      sea,
      {
        ...land,
        id: 'land',
        type: 'fill',
        paint: {
          'fill-color': colors.land,
          'fill-opacity': ['interpolate', ['linear'], ['zoom'], NO_COAST_ZOOM - 0.5, 1, NO_COAST_ZOOM, 0],
        },
      },
      {
        ...land,
        id: 'shore',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors.quiet,
          'line-width': 0.7,
          'line-opacity': [
            'interpolate',
            ['linear'],
            ['zoom'],
            2,
            0.2,
            8,
            0.5,
            NO_COAST_ZOOM - 0.5,
            0.5,
            NO_COAST_ZOOM,
            0,
          ],
        },
      },
    ],
  };
}

/** The layers for each kind of shape, from the bottom up. */
export function overlayLayers(colors: Palette): OverlayLayer[] {
  const of = (source: SourceName, kind: ShapeKind, type: OverlayLayer['type']) => {
    const filter: FilterSpecification = ['==', ['get', 'kind'], kind];
    return { id: `${kind}-${type}`, source, filter };
  };
  const fill = (source: SourceName, kind: ShapeKind, color: string, opacity: number): OverlayLayer => ({
    ...of(source, kind, 'fill'),
    type: 'fill',
    paint: { 'fill-color': color, 'fill-opacity': opacity },
  });
  const line = (
    source: SourceName,
    kind: ShapeKind,
    color: string,
    width: number,
    dashes?: number[],
  ): OverlayLayer => ({
    ...of(source, kind, 'line'),
    type: 'line',
    layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
    paint: { 'line-color': color, 'line-width': width, ...(dashes && { 'line-dasharray': dashes }) },
  });
  const dot = (
    source: SourceName,
    kind: ShapeKind,
    color: string,
    edge: string,
    radius: DotSize,
    edgeWidth: DotSize,
  ): OverlayLayer => ({
    ...of(source, kind, 'circle'),
    type: 'circle',
    paint: {
      'circle-color': color,
      'circle-radius': radius,
      'circle-stroke-color': edge,
      'circle-stroke-width': edgeWidth,
    },
  });

  return [
    line('lines', 'gap', colors.quiet, 2, [2.5, 2]),
    line('lines', 'route', colors.accent, 3),
    line('lines', 'trail', colors.quiet, 1.2),
    dot('markers', 'marker', colors.card, colors.accent, shrinking(3), shrinking(2)),
    dot('markers', 'selected', colors.card, colors.text, 7, 3),
    fill('live', 'circle', colors.accent, 0.1),
    line('live', 'circle', colors.accent, 2),
    fill('live', 'breached', colors.danger, 0.2),
    line('live', 'breached', colors.danger, 4),
    line('live', 'range', colors.quiet, 0.7, [3, 5]),
    line('live', 'anchor', colors.text, 2),
    fill('live', 'accuracy', colors.text, 0.15),
    dot('live', 'boat', colors.text, colors.card, 6, 2),
  ];
}
