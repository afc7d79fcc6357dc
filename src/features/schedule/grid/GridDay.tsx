import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { namesText } from '../../../i18n/listWords';
import { clockText, dateText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import type { VoyageRecord } from '../../../lib/schedule/plan';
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
  /** What the clock shows, on today's row. */
  nowHour: number | null;
  onPress: (date: IsoDate) => void;
};

export const GridDay = memo(function GridDay({ record, date, timeZone, look, highlightedId, nowHour, onPress }: Props) {
  const { colors } = useTheme();
  const cells = cellsOn(record.plan.slots, date, timeZone);
  const spoken = cells.map(
    ({ slot }) => `${clockText(slot.startAt, timeZone)} ${namesText(record.crew, slot.memberIds)}`,
  );
  const dateInk = nowHour === null ? 'text' : 'good';

  return (
    <Touchable
      aria-label={[dateText(date), ...spoken].join(', ')}
      accessibilityHint={t('schedule.grid.openDay')}
      onPress={() => onPress(date)}
      style={{ height: look.rowDp }}
      testID="grid-row"
    >
      <View style={styles.date}>
        <Txt face="tiny" color={nowHour === null ? 'quiet' : dateInk}>
          {dateText(date, 'shortWeekday')}
        </Txt>
        <Txt face="tiny" color={dateInk} numberOfLines={1}>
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
              place,
              { backgroundColor: colors[fill], borderColor: colors[lit ? 'accent' : 'outline'] },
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
      {nowHour !== null && (
        <View style={[styles.now, { left: DATE_DP + nowHour * look.hourDp - 1, borderColor: colors.good }]} />
      )}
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
  // Two ticks and no line, which would strike through a name.
  now: { position: 'absolute', top: 0, bottom: 0, width: 3, borderTopWidth: 9, borderBottomWidth: 9 },
});
