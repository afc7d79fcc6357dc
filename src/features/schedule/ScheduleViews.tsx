import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import type { IsoDate } from '../../lib/time/zone';
import { space } from '../../theme/metrics';
import { Choices } from '../../ui/Choices';
import { Deferred } from '../../ui/Deferred';
import { Column, Row } from '../../ui/Layout';
import { useIsWide } from '../../ui/Panes';
import { StartButton } from '../dashboard/StartButton';
import { FairnessTable } from './fairness/FairnessTable';
import { VoyageGrid } from './grid/VoyageGrid';
import { HistoryList } from './history/HistoryList';
import { UndoStrip } from './history/UndoStrip';
import { Timeline } from './list/Timeline';
import { useWarnings } from './warnings/useWarnings';
import { WarningStrip } from './warnings/WarningStrip';

const VIEWS = ['list', 'grid', 'fairness', 'history'] as const;

/** A schedule that has watches. On a wide screen the fairness table stands beside the list and the history. */
export function ScheduleViews() {
  const wide = useIsWide();
  const [{ view, date }, show] = useState<{ view: (typeof VIEWS)[number]; date: IsoDate | null }>({
    view: 'list',
    date: null,
  });
  const openDay = useCallback((day: IsoDate) => show({ view: 'list', date: day }), []);

  return (
    <Column grow gap="sm">
      <Choices
        bare
        label={t('schedule.view')}
        options={VIEWS}
        value={view}
        nameOf={(name) => t(`schedule.views.${name}`)}
        onChange={(name) => show({ view: name, date: null })}
      />
      <Warnings />
      <Row grow gap="xl" style={styles.panes}>
        <Column grow>
          <Deferred key={view}>
            {view === 'list' && <Timeline key={date} date={date} />}
            {view === 'grid' && <VoyageGrid onOpenDay={openDay} />}
            {view === 'fairness' && <FairnessTable />}
            {view === 'history' && <HistoryList />}
          </Deferred>
        </Column>
        {wide && (view === 'list' || view === 'history') && (
          <Column grow>
            <FairnessTable />
          </Column>
        )}
      </Row>
      {view !== 'history' && <UndoStrip />}
      {view === 'list' && <Start />}
    </Column>
  );
}

/** Apart, so that the list is not drawn again when they change. */
function Warnings() {
  const record = useVoyage();
  return <WarningStrip record={record} warnings={useWarnings(record)} />;
}

function Start() {
  if (useVoyage().voyage.status !== 'draft') return null;
  return (
    <Column style={styles.start}>
      <StartButton />
    </Column>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'stretch' }, start: { paddingBottom: space.sm } });
