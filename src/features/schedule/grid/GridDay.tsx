import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { namesText } from '../../../i18n/listWords';
import { clockText, dateText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import type { VoyageRecord, WatchSlot } from '../../../lib/schedule/plan';
import { cellsOn } from '../../../lib/scheduleView/grid';
import type { IsoDate } from '../../../lib/time/zone';
import type { ColourName } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme';
import { Touchable } from '../../../ui/Touchable';
import { Txt } from '../../../ui/Txt';
import { DATE_DP, LINE_DP, TAG_DP, type GridLook } from './gridLook';

type Props = {
  record: VoyageRecord;
  date: IsoDate;
  timeZone: string;
  look: GridLook;
  highlightedId: string | null;
  /** The watch in progress, on today's row only. */
  current: WatchSlot | undefined;
  onPress: (date: IsoDate) => void;
};

export const GridDay = memo(function GridDay({ record, date, timeZone, look, highlightedId, current, onPress }: Props) {
  const { colors } = useTheme();
  const cells = cellsOn(record.plan.slots, date, timeZone);
  const spoken = cells.map(
    ({ slot }) => `${clockText(slot.startAt, timeZone)} ${namesText(record.crew, slot.memberIds)}`,
  );

  return (
    <Touchable
      aria-label={[dateText(date), ...spoken].join(', ')}
      accessibilityHint={t('schedule.grid.openDay')}
      onPress={() => onPress(date)}
      style={{ height: look.rowDp }}
      testID="grid-row"
    >
      <View style={styles.date}>
        <Txt face="tiny" color={current ? 'good' : 'quiet'}>
          {current ? t('schedule.list.today') : dateText(date, 'shortWeekday')}
        </Txt>
        <Txt face="tiny" color={current ? 'good' : 'text'} numberOfLines={1}>
          {dateText(date).replace(/^\S+ /, '')}
        </Txt>
      </View>
      {cells.map(({ slot, fromHour, toHour }) => {
        const width = Math.max(0, (toHour - fromHour) * look.hourDp - 1);
        const lit = slot.memberIds.some((id) => id === highlightedId);
        const fill: ColourName = lit ? 'accent' : slot.nightMs > 0 ? 'night' : 'card';
        const place = { left: DATE_DP + fromHour * look.hourDp, width };
        const tooNarrow = width < TAG_DP;
        return (
          <View
            key={slot.startAt}
            style={[
              styles.cell,
              slot === current && styles.current,
              place,
              {
                backgroundColor: colors[fill],
                borderColor: colors[slot === current ? 'text' : lit ? 'accent' : 'outline'],
              },
            ]}
          >
            {width >= TAG_DP / 2 &&
              slot.memberIds.map((id) => (
                <View key={id} style={[styles.line, tooNarrow && styles.turned]}>
                  <Txt face="tiny" color={lit ? 'onAccent' : 'text'} numberOfLines={1}>
                    {look.labelOf(id, width)}
                  </Txt>
                </View>
              ))}
          </View>
        );
      })}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  date: { flex: 1, width: DATE_DP, justifyContent: 'center' },
  cell: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
  },
  line: { height: LINE_DP, justifyContent: 'center', alignItems: 'center', minWidth: LINE_DP + 6 },
  turned: { transform: [{ rotate: '-90deg' }] },
  current: { borderWidth: 2 },
});
