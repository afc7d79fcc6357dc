import type { Position } from '../geo/position';

/** A route is solid, a gap in it is dashed, and a trail is a thin line behind the boat. */
export type OverlayLine = { kind: 'route' | 'gap' | 'trail'; points: readonly Position[] };

export type OverlayMarker = { id: string; position: Position };

/** What is drawn over the sea. Longitudes are plain, −180 to 180, also on a route across 180°. */
export type Overlay = {
  /** In the order sailed. */
  lines?: readonly OverlayLine[];
  markers?: readonly OverlayMarker[];
  selectedId?: string | null;
  boat?: (Position & { accuracyM?: number | null }) | null;
  anchorage?: { anchor: Position; radiusM: number; alarming?: boolean } | null;
};
