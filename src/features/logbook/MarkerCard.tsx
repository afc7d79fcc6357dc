import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import type { EntryMarker } from '../../lib/log/sketch';
import { space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { EntryFacts } from './EntryFacts';
import { useLogReading } from './useLogReading';

type Props = {
  voyageId: string;
  marker: EntryMarker;
  earlier?: EntryMarker;
  later?: EntryMarker;
  onSelect: (marker?: EntryMarker) => void;
  onShowInList: () => void;
};

/** The entry behind a marker, with steps to its neighbours, which may lie too close to be tapped. */
export function MarkerCard({ voyageId, marker: { id, at }, earlier, later, onSelect, onShowInList }: Props) {
  const { logbook } = useApp();
  const timeZone = usePhoneZone();
  const read = useCallback(() => logbook.page(voyageId, timeZone, 1, at), [logbook, voyageId, timeZone, at]);
  const lines = useLogReading(read).value?.days.flatMap((day) => day.lines);
  const line = lines?.find(({ entry }) => entry.id === id);
  return (
    <Card testID="marker-card" edge="accent" style={styles.card}>
      <ScrollView tabIndex={0}>
        <Row gap="none">
          <IconButton
            icon="chevron-left"
            label={t('logbook.entry.earlier')}
            disabled={!earlier}
            onPress={() => onSelect(earlier)}
          />
          <Txt face="bar" center style={styles.time}>
            {momentText(at, timeZone)}
          </Txt>
          <IconButton
            icon="chevron-right"
            label={t('logbook.entry.later')}
            disabled={!later}
            onPress={() => onSelect(later)}
          />
          <IconButton icon="list" label={t('logbook.entry.showInList')} onPress={onShowInList} />
        </Row>
        <Column gap="none" style={styles.facts}>
          {line && <EntryFacts {...line} />}
          {line?.entry.note ? <Txt>{line.entry.note}</Txt> : null}
        </Column>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Its share of the height is fixed, so that the map does not jump from one entry to the next.
  card: { flex: 1, maxHeight: 170, gap: 0, padding: 0 },
  time: { flex: 1 },
  facts: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
