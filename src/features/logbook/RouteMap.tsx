import { useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useActiveVoyageId } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import type { EntryMarker } from '../../lib/log/sketch';
import { space } from '../../theme/metrics';
import { Empty } from '../../ui/Empty';
import { Column } from '../../ui/Layout';
import { Waiting } from '../../ui/Waiting';
import { SeaMap } from '../map/SeaMap';
import { LogUnreadable } from './LogUnreadable';
import { MarkerCard } from './MarkerCard';
import { useLogReading } from './useLogReading';

type Props = {
  voyageId: string;
  selectedId?: string;
  onSelect: (marker?: EntryMarker) => void;
  onShowInList: (marker: EntryMarker) => void;
};

export function RouteMap({ voyageId, selectedId, onSelect, onShowInList }: Props) {
  const { logbook, tracking } = useApp();
  const logged = useActiveVoyageId() === voyageId;
  const boat = useStore(tracking.state, ({ lastFix }) => (logged ? lastFix : null));
  const { value: drawing, retry } = useLogReading(useCallback(() => logbook.drawing(voyageId), [logbook, voyageId]));
  const overlay = useMemo(() => ({ ...drawing, selectedId, boat }), [drawing, selectedId, boat]);

  if (drawing === undefined) return <Waiting />;
  if (!drawing || (!boat && drawing.lines.length === 0 && drawing.markers.length === 0)) {
    return (
      <ScrollView tabIndex={0}>
        {drawing ? (
          <Empty icon="map" title={t('logbook.empty.mapTitle')} text={t('logbook.empty.mapText')} />
        ) : (
          <LogUnreadable onRetry={retry} />
        )}
      </ScrollView>
    );
  }
  const { markers } = drawing;

  // With nothing chosen the card shows the newest entry, and the map stays on the whole route.
  const chosen = markers.findIndex(({ id }) => id === selectedId);
  const index = chosen < 0 ? markers.length - 1 : chosen;
  const marker = markers[index];
  return (
    <Column gap="sm" grow style={styles.page}>
      <SeaMap
        testID="route-map"
        overlay={overlay}
        label={t('logbook.entry.mapLabel')}
        onMarkerPress={(pressed) => onSelect(markers.find(({ id }) => id === pressed))}
        style={styles.map}
      />
      {marker && (
        <MarkerCard
          {...{ voyageId, marker, onSelect }}
          earlier={markers[index - 1]}
          later={markers[index + 1]}
          onShowInList={() => onShowInList(marker)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: space.md }, map: { flex: 2 } });
