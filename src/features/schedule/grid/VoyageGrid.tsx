import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { useVoyage } from '../../../hooks/useVoyage';
import { t } from '../../../i18n/translate';
import { daysBetween, gridDays } from '../../../lib/scheduleView/grid';
import { currentIndex } from '../../../lib/scheduleView/timeline';
import { MINUTE_MS } from '../../../lib/time/spans';
import { dateIn, shiftDate, type IsoDate } from '../../../lib/time/zone';
import { labelCrew } from '../../../lib/voyage/names';
import { space } from '../../../theme/metrics';
import { Column, Row } from '../../../ui/Layout';
import { List } from '../../../ui/List';
import { Txt } from '../../../ui/Txt';
import { MemberChip } from '../MemberChip';
import { GridDay } from './GridDay';
import { DATE_DP, gridLook } from './gridLook';

const AXIS_HOURS = ['00', '03', '06', '09', '12', '15', '18', '21'];
/** Today is in view without scrolling if no more days than this come before it. */
const DAYS_ABOVE_TODAY = 2;

type Props = { onOpenDay: (date: IsoDate) => void };

/** Days against hours, as on a paper list. */
export function VoyageGrid(props: Props) {
  const [widthDp, setWidthDp] = useState(0);
  return (
    // A tab that is out of view reports no width.
    <Column grow gap="none" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidthDp(layout.width)}>
      {widthDp > 0 && <SizedGrid widthDp={widthDp} {...props} />}
    </Column>
  );
}

function SizedGrid({ widthDp, onOpenDay }: Props & { widthDp: number }) {
  const record = useVoyage();
  const timeZone = usePhoneZone();
  const now = useNow(MINUTE_MS, record);
  const [highlightedId, setHighlightedId] = useState(record.voyage.meMemberId);
  const look = useMemo(() => gridLook(record, widthDp), [record, widthDp]);
  const { first, count } = gridDays(record.plan.slots, timeZone);
  const dates = useMemo(() => Array.from({ length: count }, (_, days) => shiftDate(first, days)), [first, count]);
  const current = record.plan.slots[currentIndex(record, now)];
  const today = current && dateIn(timeZone, now);
  const [opensAt] = useState(today ? Math.max(0, daysBetween(first, today) - DAYS_ABOVE_TODAY) : 0);
  const key = useMemo(
    () =>
      [...labelCrew(record.crew).values()].sort((a, b) => a.label.localeCompare(b.label, undefined, { numeric: true })),
    [record.crew],
  );

  return (
    <>
      <Row gap="none" aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <Txt key={hour} face="tiny" color="quiet" style={styles.hour}>
            {hour}
          </Txt>
        ))}
      </Row>
      <List
        data={dates}
        getItemLayout={(_, index) => ({ index, length: look.rowDp, offset: index * look.rowDp })}
        keyExtractor={(date) => date}
        initialScrollIndex={Math.min(opensAt, count - 1)}
        initialNumToRender={2}
        windowSize={3}
        renderItem={({ item: date }) => (
          <GridDay
            record={record}
            date={date}
            timeZone={timeZone}
            look={look}
            highlightedId={highlightedId}
            current={date === today ? current : undefined}
            onPress={onOpenDay}
          />
        )}
      />
      <View role="group" aria-label={t('schedule.grid.key')}>
        <List
          horizontal
          data={key}
          contentContainerStyle={styles.key}
          renderItem={({ item: { id, label } }) => {
            const chosen = id === highlightedId;
            return (
              <MemberChip
                role="switch"
                aria-checked={chosen}
                aria-label={label}
                label={label}
                chosen={chosen}
                onPress={() => setHighlightedId(chosen ? null : id)}
                lead={
                  <Txt face="badge" color={chosen ? 'onAccent' : 'accent'}>
                    {look.tags.get(id)}
                  </Txt>
                }
              />
            );
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  axis: { paddingLeft: DATE_DP, paddingVertical: space.xs },
  hour: { flex: 1 },
  key: { gap: space.sm, paddingVertical: space.sm },
});
