import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { radiusAround } from '../../lib/anchor/radius';
import { space, widthDp } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { endTyping } from '../../ui/endTyping';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { useBackKey } from '../../ui/useBackKey';
import { AlarmButton } from './AlarmButton';
import { AlarmFacts } from './AlarmFacts';
import { ALARM_ICONS, type Cause } from './alarmIcons';
import { useLength, useWatch } from './useAnchorage';

const DOUBLE_TAP_MS = 700;

export function AlarmScreen({ cause }: { cause: Cause }) {
  const { anchor, services } = useApp();
  const { colors } = useTheme();
  const length = useLength();
  const watch = useWatch();
  const [stopping, setStopping] = useState(false);
  // When one alarm follows another, a double tap must not silence both.
  const [seen, setSeen] = useState(cause);
  useEffect(() => services.clock.after(DOUBLE_TAP_MS, () => setSeen(cause)), [cause, services]);
  useEffect(() => endTyping(), []);
  // The back key must not silence the alarm, nor act on the screen beneath it.
  useBackKey(() => setStopping(false));

  const kind = cause === 'test' || cause === 'broken' ? null : cause;
  const boat = kind === 'drag' && watch?.evidence.latest;
  const widerM = watch && boat ? radiusAround(watch, boat) : 0;
  const title = t(`anchor.alarm.${cause}.title`);
  const disabled = seen !== cause;

  const widen = () => Promise.all([anchor.dismiss('drag'), anchor.reshape({ radiusM: widerM })]);
  const dismiss = () => (kind ? anchor.dismiss(kind) : anchor.test.end());

  return (
    <SafeAreaView
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.alarm }]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.facts]}>
        <Icon name={ALARM_ICONS[cause]} color="onAlarm" size={72} />
        <Txt face="title" color="onAlarm" role="alert" center>
          {title}
        </Txt>
        {kind && watch ? (
          <AlarmFacts kind={kind} watch={watch} />
        ) : (
          <Txt color="onAlarm" center>
            {t(`anchor.alarm.${cause}.text`)}
          </Txt>
        )}
      </ScrollView>
      {stopping ? (
        <Column style={styles.column}>
          <Txt face="heading" color="onAlarm" center>
            {t('anchor.stopTitle')} {t('anchor.stopText')}
          </Txt>
          <AlarmButton label={t('anchor.stopYes')} onPress={anchor.stop} />
          <AlarmButton main label={t('anchor.stopNo')} onPress={() => setStopping(false)} />
        </Column>
      ) : (
        <Column style={styles.column}>
          {cause !== 'broken' && (
            <AlarmButton main label={t('anchor.alarm.dismiss')} disabled={disabled} onPress={dismiss} />
          )}
          {watch && widerM > watch.radiusM && (
            <AlarmButton label={t('anchor.alarm.widen', { radius: length(widerM).text })} onPress={widen} />
          )}
          {cause !== 'test' && (
            <AlarmButton main={cause === 'broken'} label={t('anchor.stop')} onPress={() => setStopping(true)} />
          )}
        </Column>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: widthDp.sheet, alignSelf: 'center', padding: space.lg },
  facts: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
