import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EntryList } from '../features/logbook/EntryList';
import { presentEntry } from '../features/logbook/EntrySheet';
import { ExportButton } from '../features/logbook/ExportButton';
import { RouteMap } from '../features/logbook/RouteMap';
import { VoyagePage } from '../features/voyages/VoyagePage';
import { useVoyage } from '../hooks/useVoyage';
import { t } from '../i18n/translate';
import type { LogLine } from '../lib/log/days';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';
import { useIsWide } from '../ui/Panes';

const VIEWS = ['list', 'map'] as const;

export function LogbookScreen() {
  const voyageId = useVoyage().voyage.id;
  const wide = useIsWide();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [selectedId, setSelectedId] = useState<string>();
  const [listUntil, setListUntil] = useState<number>();

  async function open(line?: LogLine) {
    const outcome = await presentEntry(voyageId, line);
    if (outcome === 'saved' && !line) setListUntil(undefined);
    if (outcome !== 'showOnMap') return;
    setSelectedId(line?.entry.id);
    setView('map');
  }

  const list = (
    <Column gap="none" grow>
      <EntryList
        key={listUntil}
        until={listUntil}
        selectedId={selectedId}
        onOpen={open}
        onShowNewest={() => setListUntil(undefined)}
      />
      <Column style={styles.add}>
        <Button icon="add" label={t('logbook.add')} onPress={() => void open()} />
      </Column>
    </Column>
  );
  const map = (
    <RouteMap
      voyageId={voyageId}
      selectedId={selectedId}
      onSelect={(marker) => setSelectedId(marker?.id)}
      onShowInList={({ id, at }) => {
        setSelectedId(id);
        setListUntil(at);
        setView('list');
      }}
    />
  );

  return (
    <VoyagePage title={t('logbook.title')} actions={<ExportButton />} scroll={false}>
      {wide ? (
        <Row gap="lg" grow style={styles.panes}>
          {list}
          <Column grow>{map}</Column>
        </Row>
      ) : (
        <>
          <Choices
            bare
            label={t('logbook.view')}
            options={VIEWS}
            value={view}
            onChange={setView}
            nameOf={(option) => t(`logbook.${option}`)}
          />
          {view === 'list' ? list : map}
        </>
      )}
    </VoyagePage>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'stretch' }, add: { paddingVertical: space.sm } });
