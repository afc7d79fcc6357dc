import type { FeatureCollection } from 'geojson';

import type { Position } from '../../lib/geo/position';
import type { MapView } from '../../lib/map/view';
import type { Palette } from '../../theme/palettes';
import type { SourceName } from './mapStyle';

/** What both MapLibre libraries are asked to do. Everything else is worked out before, the same for both. */
export type CanvasProps = {
  label: string;
  /** They stay the same for as long as the canvas lives. */
  colors: Palette;
  shapes: Record<SourceName, FeatureCollection>;
  view: MapView;
  /** Whether the user put the map at `view`. If not, the map jumps there. */
  viewIsUsers: boolean;
  locked: boolean;
  onUserMove: (view: MapView) => void;
  onTap: (position: Position) => void;
  onReady: () => void;
  onCoastMissing: () => void;
  onFail: (error: unknown) => void;
};
