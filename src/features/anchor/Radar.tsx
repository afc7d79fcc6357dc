import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { isOutside } from '../../lib/anchor/evidence';
import type { Position } from '../../lib/geo/position';
import type { Overlay } from '../../lib/map/overlay';
import { SeaMap } from '../map/SeaMap';
import type { Anchorage } from './useAnchorage';

const SHARE_OF_SCREEN = 0.38;
const LEAST_HEIGHT_DP = 220;

export function Radar({ circle, boat, onPress }: Anchorage & { onPress?: (position: Position) => void }) {
  const points = useStore(useApp().anchor.trail.state, (trail) => trail.points);
  const height = Math.max(LEAST_HEIGHT_DP, Math.round(useWindowDimensions().height * SHARE_OF_SCREEN));
  const overlay = useMemo<Overlay>(
    () => ({
      boat,
      anchorage: { anchor: circle, radiusM: circle.radiusM, alarming: boat !== null && isOutside(circle, boat) },
      lines: [{ kind: 'trail', points }],
    }),
    [circle, boat, points],
  );
  return <SeaMap locked overlay={overlay} label={t('anchor.radar')} onPositionPress={onPress} style={{ height }} />;
}
