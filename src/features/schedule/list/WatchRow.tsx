import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { factsText } from '../../../i18n/listWords';
import { hoursText } from '../../../i18n/scheduleWords';
import { clockText, dateText, spanText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import { galleyText } from '../../../i18n/turnWords';
import { lengthMs } from '../../../lib/schedule/lookup';
import type { VoyageRecord, WatchSlot } from '../../../lib/schedule/plan';
import { clocksDiffer, galleyDuring } from '../../../lib/scheduleView/timeline';
import { dateIn } from '../../../lib/time/zone';
import { membersOf } from '../../../lib/voyage/names';
import { corner, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { Avatar } from '../../../ui/Avatar';
import { Caption } from '../../../ui/Caption';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Pill } from '../../../ui/Pill';
import { Touchable } from '../../../ui/Touchable';
import { Txt } from '../../../ui/Txt';
import { Note } from '../Note';

type Props = {
  record: VoyageRecord;
  slot: WatchSlot;
  timeZone: string;
  current: boolean;
  disabled?: boolean;
  onPress: (slot: WatchSlot) => unknown;
  testID: string;
};

export const WatchRow = memo(function WatchRow({ record, slot, timeZone, current, onPress, ...rest }: Props) {
  const { colors } = useTheme();
  const { voyage, crew, plan } = record;
  const mine = slot.memberIds.some((id) => id === voyage.meMemberId);
  const night = slot.nightMs > 0;
  const galley = galleyDuring(slot, plan.days);
  const look = { backgroundColor: colors[night ? 'night' : 'card'], borderColor: colors[current ? 'good' : 'outline'] };
  const pills = [
    current && <Pill key="now" label={t('schedule.list.now')} tone="good" />,
    mine && <Pill key="mine" label={t('watch.you')} tone="info" icon="star" />,
    slot.isManualEdit && <Pill key="hand" label={t('schedule.list.byHand')} icon="edit" />,
    slot.dog && <Pill key="dog" label={t('schedule.list.dog')} />,
    slot.relief && <Pill key="relief" label={t('schedule.list.relief')} />,
  ];

  return (
    <Touchable onPress={() => onPress(slot)} style={[styles.row, look, current && styles.current]} {...rest}>
      {mine && <View style={[styles.mark, { backgroundColor: colors.accent }]} />}
      <Column gap="none" style={styles.when}>
        <Txt face="figures">{spanText(slot, timeZone)}</Txt>
        <Row gap="xs">
          <Caption>
            {factsText(dateText(dateIn(timeZone, slot.startAt), 'shortWeekday'), hoursText(lengthMs(slot)))}
          </Caption>
          {night && (
            <View role="img" aria-label={t('schedule.list.night')}>
              <Icon name="bedtime" color="quiet" size={14} />
            </View>
          )}
        </Row>
        {clocksDiffer(timeZone, voyage.timeZone, slot.startAt) && (
          <Caption>{t('schedule.list.shipTime', { time: clockText(slot.startAt, voyage.timeZone) })}</Caption>
        )}
      </Column>
      <Column gap="xs" style={styles.who}>
        <Row wrap style={styles.names}>
          {membersOf(crew, slot.memberIds).map((member) => (
            <Row key={member.id} gap="xs" style={styles.name}>
              <Avatar member={member} size={22} />
              <Txt face="strong">{member.label}</Txt>
            </Row>
          ))}
          {pills}
        </Row>
        <Note icon={galley.code === 'galley' ? 'restaurant' : 'no-meals'} text={galleyText(galley, crew)} />
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  current: { borderWidth: 2, paddingHorizontal: space.md - 1 },
  mark: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
  when: { minWidth: 98 },
  // The names go below the times when large text leaves them less than this.
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  names: { rowGap: space.xs },
  name: { maxWidth: '100%' },
});
