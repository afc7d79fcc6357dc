import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/translate';
import type { Position } from '../../lib/geo/position';
import type { Overlay } from '../../lib/map/overlay';
import { lineShapes, liveShapes, markerShapes } from '../../lib/map/shapes';
import { markerAt, type MapSize } from '../../lib/map/view';
import { corner, space } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../../ui/IconButton';
import { Txt } from '../../ui/Txt';
import { MapCanvas } from './MapCanvas';
import { NO_COAST_ZOOM } from './mapStyle';
import { ScaleBar } from './ScaleBar';
import { useMapView } from './useMapView';

export type LiveMapProps = {
  /** Keep the same `lines` and `markers` between renders: a new array is sent to the map anew. */
  overlay: Overlay;
  /** What a screen reader says for the map. */
  label: string;
  /** No panning or zooming. Taps still count. */
  locked?: boolean;
  onMarkerPress?: (id: string) => void;
  /** A tap that hit no marker. */
  onPositionPress?: (position: Position) => void;
};

type Props = LiveMapProps & { size: MapSize; onFail: (error: unknown) => void };

/** This module and MapLibre with it are loaded when the first map is shown. */
export function LiveMap({ overlay, label, locked = false, onMarkerPress, onPositionPress, size, onFail }: Props) {
  const { colors } = useTheme();
  const [ready, setReady] = useState(false);
  const [coastMissing, setCoastMissing] = useState(false);
  const { showAll, ...camera } = useMapView(overlay, size);

  const lines = useMemo(() => lineShapes(overlay.lines), [overlay.lines]);
  const markers = useMemo(
    () => markerShapes(overlay.markers, overlay.selectedId),
    [overlay.markers, overlay.selectedId],
  );
  const live = useMemo(() => liveShapes(overlay.boat, overlay.anchorage), [overlay.boat, overlay.anchorage]);
  const shapes = useMemo(() => ({ lines, markers, live }), [lines, markers, live]);

  function tap(position: Position) {
    const marker = markerAt(position, overlay.markers ?? [], camera.view.zoom);
    if (marker) onMarkerPress?.(marker.id);
    else onPositionPress?.(position);
  }

  const tooClose = camera.view.zoom >= NO_COAST_ZOOM;
  // A radar has no use for the coast, so it makes no excuses.
  const note = overlay.anchorage ? null : coastMissing ? t('map.noCoast') : tooClose ? t('map.tooClose') : null;

  return (
    <>
      <MapCanvas
        {...camera}
        label={label}
        colors={colors}
        shapes={shapes}
        locked={locked}
        onTap={tap}
        onReady={() => setReady(true)}
        onCoastMissing={() => setCoastMissing(true)}
        onFail={onFail}
      />
      {/* A native map is bright until its style has loaded, which would spoil night vision. */}
      {ready ? (
        <ScaleBar view={camera.view} />
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sea }]} />
      )}
      {note && (
        <Txt face="tiny" color="quiet" style={styles.note}>
          {note}
        </Txt>
      )}
      {showAll && (
        <View style={[styles.showAll, { backgroundColor: colors.card, borderColor: colors.outline }]}>
          <IconButton icon="zoom-out-map" label={t('map.showAll')} onPress={showAll} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', top: space.sm, left: space.md, pointerEvents: 'none' },
  showAll: { position: 'absolute', right: space.sm, bottom: space.sm, borderRadius: corner.control, borderWidth: 1 },
});
