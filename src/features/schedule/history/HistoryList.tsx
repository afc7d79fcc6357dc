import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { useVoyage } from '../../../hooks/useVoyage';
import { changeText } from '../../../i18n/historyWords';
import { clockText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import { dateIn } from '../../../lib/time/zone';
import { space } from '../../../theme/metrics';
import { Banner } from '../../../ui/Banner';
import { Empty } from '../../../ui/Empty';
import { Row } from '../../../ui/Layout';
import { List } from '../../../ui/List';
import { Txt } from '../../../ui/Txt';
import { DayHeading } from '../list/DayHeading';
import { useUndo } from './useUndo';

/** Every change, the newest first. */
export function HistoryList() {
  const record = useVoyage();
  const { history } = record.plan;
  const timeZone = usePhoneZone();
  const today = dateIn(timeZone, useNow());
  const last = useUndo(record);
  const entries = useMemo(() => [...history].reverse(), [history]);

  return (
    <List
      tabIndex={0}
      data={entries}
      keyExtractor={(_, index) => String(history.length - index)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        last && (
          <Banner
            tone="info"
            icon="history"
            title={t('schedule.history.last')}
            text={last.text}
            actions={[{ label: t('schedule.history.undo'), icon: 'undo', onPress: last.undo }]}
          />
        )
      }
      ListEmptyComponent={
        <Empty icon="history" title={t('schedule.history.empty')} text={t('schedule.history.emptyHint')} />
      }
      renderItem={({ item: entry, index }) => {
        const date = dateIn(timeZone, entry.at);
        const newer = entries[index - 1];
        return (
          <>
            {(!newer || dateIn(timeZone, newer.at) !== date) && (
              <DayHeading date={date} today={today} first={!newer && !last} />
            )}
            <Row gap="md" style={styles.entry} testID="history-row">
              <Txt face="figures" style={styles.time}>
                {clockText(entry.at, timeZone)}
              </Txt>
              <Txt>{changeText(entry, record.crew, timeZone)}</Txt>
            </Row>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.lg },
  entry: { alignItems: 'flex-start', paddingVertical: space.xs, paddingLeft: space.md },
  time: { flexShrink: 0 },
});
