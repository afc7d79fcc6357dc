import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { namesText } from '../../../i18n/listWords';
import { spanText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import { countBegun } from '../../../lib/schedule/lookup';
import type { VoyageRecord, WatchSlot } from '../../../lib/schedule/plan';
import { bosunOn, currentIndex, earlierIndex } from '../../../lib/scheduleView/timeline';
import { dateIn } from '../../../lib/time/zone';
import { space } from '../../../theme/metrics';
import { Icon } from '../../../ui/Icon';
import { List } from '../../../ui/List';
import { Touchable } from '../../../ui/Touchable';
import { Txt } from '../../../ui/Txt';
import { DayHeading } from './DayHeading';
import { WatchRow } from './WatchRow';

type Props = Pick<ScrollViewProps, 'onScroll'> & {
  record: VoyageRecord;
  now: number;
  /** The index of the watch at the top, and of the first that "Earlier" can reach. */
  opensAt: number;
  floor?: number;
  onEarlier?: () => void;
  onPress: (slot: WatchSlot) => unknown;
  isDisabled?: (slot: WatchSlot) => boolean;
  rowTestID: string;
  header?: ReactElement;
  footer?: ReactElement;
};

/**
 * The watches from one on, by day. Rows grow with the text size, so no offset can be known to scroll to. The list
 * begins at the watch that is wanted instead, and "Earlier" moves that beginning back a day.
 */
export function WatchList(props: Props) {
  const { record, now, opensAt, floor = 0, onEarlier, onPress, isDisabled, rowTestID, header, footer } = props;
  const { slots } = record.plan;
  const timeZone = usePhoneZone();
  const [earlierAt, setEarlierAt] = useState<number | null>(null);
  const top = Math.max(floor, earlierAt === null ? opensAt : countBegun(slots, earlierAt) - 1);
  const shown = useMemo(() => slots.slice(top), [slots, top]);
  const current = slots[currentIndex(record, now)];

  function showEarlier() {
    setEarlierAt(slots[earlierIndex(slots, top, timeZone)]!.startAt);
    onEarlier?.();
  }

  function heading(slot: WatchSlot, first: boolean) {
    const date = dateIn(timeZone, slot.startAt);
    const bosun = bosunOn(record, date, timeZone);
    const note =
      bosun &&
      t('schedule.list.bosun', {
        span: spanText(bosun.span, timeZone),
        name: namesText(record.crew, [bosun.memberId]),
      });
    return (
      <DayHeading date={date} today={dateIn(timeZone, now)} note={note ?? undefined} first={first}>
        {first && top > floor && (
          <Touchable onPress={showEarlier} style={styles.earlier}>
            <Icon name="expand-less" color="accent" size={20} />
            <Txt face="strong" color="accent">
              {t('schedule.list.earlier')}
            </Txt>
          </Touchable>
        )}
      </DayHeading>
    );
  }

  return (
    <List
      key={earlierAt}
      data={shown}
      keyExtractor={({ startAt }) => String(startAt)}
      initialNumToRender={8}
      onScroll={props.onScroll}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: slot, index }) => {
        const before = shown[index - 1];
        const opensDay = !before || dateIn(timeZone, before.startAt) !== dateIn(timeZone, slot.startAt);
        return (
          <>
            {opensDay && heading(slot, index === 0)}
            <WatchRow
              record={record}
              slot={slot}
              timeZone={timeZone}
              current={slot === current}
              disabled={isDisabled?.(slot)}
              onPress={onPress}
              testID={rowTestID}
            />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ earlier: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs } });
