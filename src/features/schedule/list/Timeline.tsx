import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { useVoyage } from '../../../hooks/useVoyage';
import { momentText, zoneText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import type { WatchSlot } from '../../../lib/schedule/plan';
import { clocksDiffer, currentIndex, firstIndexOn, openingIndex } from '../../../lib/scheduleView/timeline';
import { MINUTE_MS } from '../../../lib/time/spans';
import type { IsoDate } from '../../../lib/time/zone';
import { space, TOUCH_DP } from '../../../theme/metrics';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Layout';
import { openWatch } from '../hand/WatchSheet';
import { Note } from '../Note';
import { WatchList } from './WatchList';

const FAR_DP = 400;

/** The schedule as a list, from now or from the start of `date`. */
export function Timeline({ date }: { date: IsoDate | null }) {
  const record = useVoyage();
  const { voyage, plan } = record;
  const timeZone = usePhoneZone();
  const now = useNow(MINUTE_MS, record);
  const [returns, setReturns] = useState(0);
  const [elsewhere, setElsewhere] = useState(date !== null);
  const [scrolled, setScrolled] = useState(false);
  const open = useCallback((slot: WatchSlot) => openWatch(record, slot), [record]);

  function backToNow() {
    setReturns(returns + 1);
    setElsewhere(false);
    setScrolled(false);
  }

  const rolling = voyage.endAt === null && voyage.status !== 'finished';
  const ending = rolling
    ? t('schedule.list.rolling')
    : t('schedule.list.ends', { time: momentText(plan.slots.at(-1)!.endAt, timeZone) });
  const clockNote = clocksDiffer(timeZone, voyage.timeZone, now) && (
    <Note icon="public" text={t('schedule.list.otherClock', { zone: zoneText(voyage.timeZone, now) })} />
  );
  return (
    <Column grow>
      <WatchList
        key={returns}
        record={record}
        now={now}
        opensAt={date && returns === 0 ? firstIndexOn(plan.slots, date, timeZone) : openingIndex(record, now)}
        onEarlier={() => setElsewhere(true)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > FAR_DP)}
        onPress={open}
        rowTestID="watch-row"
        header={clockNote || undefined}
        footer={
          <View style={styles.end}>
            <Note icon="flag" text={ending} />
          </View>
        }
      />
      {(elsewhere || scrolled) && currentIndex(record, now) >= 0 && (
        <View style={styles.floating}>
          <Button icon="schedule" label={t('schedule.list.toNow')} onPress={backToNow} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: space.md, paddingBottom: TOUCH_DP + space.xl },
  floating: { position: 'absolute', right: 0, bottom: space.md, maxWidth: '100%' },
});
