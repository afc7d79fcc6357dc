import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useVoyage } from '../../../hooks/useVoyage';
import { namesText } from '../../../i18n/listWords';
import { fewText, hoursText } from '../../../i18n/scheduleWords';
import { t } from '../../../i18n/translate';
import { barScale } from '../../../lib/scheduleView/bars';
import { weighUp } from '../../../lib/scheduleView/passes';
import { MINUTE_MS } from '../../../lib/time/spans';
import { space } from '../../../theme/metrics';
import { Banner } from '../../../ui/Banner';
import { Column } from '../../../ui/Layout';
import { List } from '../../../ui/List';
import { Waiting } from '../../../ui/Waiting';
import { Note } from '../Note';
import { useAfterPaint } from '../useAfterPaint';
import { FairnessCard } from './FairnessCard';

/** Hours are shown to a tenth. */
const STEP_MS = 6 * MINUTE_MS;
const MOST_TIRED_NAMED = 4;

export function FairnessTable() {
  const record = useVoyage();
  const now = useNow(STEP_MS, record);
  const table = useAfterPaint(useCallback(() => weighUp(record, now), [record, now]));
  if (!table) return <Waiting />;

  const { verdict, advice } = table;
  // The table follows a moment after the voyage, whose crew an import can replace.
  const rows = table.rows.filter(({ memberId }) => record.crew.some(({ id }) => id === memberId));
  const most = barScale(rows);
  const spreads = { deck: hoursText(verdict.deckSpreadMs), night: hoursText(verdict.nightSpreadMs) };
  const fair = verdict.code === 'even' || verdict.code === 'fair';
  const tired = fewText(advice, MOST_TIRED_NAMED, ({ memberId }) => namesText(record.crew, [memberId]));
  return (
    <List
      tabIndex={0}
      data={rows}
      keyExtractor={({ memberId }) => memberId}
      initialNumToRender={6}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <Banner
            tone={fair ? 'good' : 'caution'}
            icon="balance"
            title={t(`schedule.fairness.${verdict.code}`, spreads)}
          />
          {advice.length > 0 && (
            <Banner
              tone="caution"
              icon="hotel"
              title={t('schedule.rest.who', { names: tired })}
              text={t('schedule.rest.hint')}
            />
          )}
        </Column>
      }
      ListFooterComponent={<Note icon="info-outline" text={t('schedule.fairness.note')} />}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: row }) => (
        <FairnessCard
          record={record}
          row={row}
          most={most}
          advice={advice.find((one) => one.memberId === row.memberId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.sm }, footer: { paddingBottom: space.lg } });
