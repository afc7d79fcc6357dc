import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhoneZone } from '../../hooks/usePhoneZone';
import { usePreference } from '../../hooks/usePreference';
import { factsText } from '../../i18n/listWords';
import { numberText, speedIn } from '../../i18n/numberWords';
import { clockText, dateText, momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { windFromText, windText } from '../../i18n/weatherWords';
import { dateIn, hourIn } from '../../lib/time/zone';
import type { ForecastHour } from '../../lib/weather/forecast';
import { isStormy } from '../../lib/weather/outlook';
import { corner, space } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Caption } from '../../ui/Caption';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';

const UNKNOWN = '?';

/** Flies with the wind. */
function WindArrow({ dirDeg }: { dirDeg: number }) {
  return (
    <View style={{ transform: [{ rotate: `${dirDeg}deg` }] }}>
      <Icon name="south" color="accent" size={18} />
    </View>
  );
}

function DayHeading({ date, unit }: { date: string; unit: string }) {
  return (
    <Row wrap style={styles.day}>
      <Txt face="strong" role="heading" aria-level={3}>
        {dateText(date)}
      </Txt>
      <Caption aria-hidden>{factsText(`${t('weather.wind')} / ${t('weather.gusts')} (${unit})`, 'hPa')}</Caption>
    </Row>
  );
}

export const HourRow = memo(function HourRow({ hour, first }: { hour: ForecastHour; first: boolean }) {
  const { colors } = useTheme();
  const timeZone = usePhoneZone();
  const unit = usePreference('speedUnit');
  const { time, windKn, gustKn, dirDeg, pressureHpa } = hour;
  const stormy = isStormy(hour);
  const speed = (kn: number | null) => (kn === null ? UNKNOWN : speedIn(unit, kn).value);
  const pressure = pressureHpa === null ? null : numberText(pressureHpa);
  const spoken = [momentText(time, timeZone), windText(hour, unit), pressure && `${pressure} hPa`];
  const look = { backgroundColor: stormy ? colors.dangerFill : colors.card };

  return (
    <View>
      {(first || hourIn(timeZone, time) < 1) && (
        <DayHeading date={dateIn(timeZone, time)} unit={speedIn(unit, 0).unit} />
      )}
      <Row
        wrap
        accessible
        role="img"
        aria-label={factsText(...spoken, stormy && t('weather.outlook.warning'))}
        testID="forecast-hour"
        style={[styles.row, look]}
      >
        <Txt face="figures" color="quiet">
          {clockText(time, timeZone)}
        </Txt>
        <Row gap="xs" style={styles.direction}>
          {dirDeg !== null && <WindArrow dirDeg={dirDeg} />}
          <Txt face="caption">{dirDeg === null ? UNKNOWN : windFromText(dirDeg)}</Txt>
        </Row>
        {stormy && <Icon name="storm" color="danger" size={18} />}
        <Txt face="figures" color={stormy ? 'danger' : 'text'}>{`${speed(windKn)} / ${speed(gustKn)}`}</Txt>
        <Caption style={styles.pressure}>{pressure ?? UNKNOWN}</Caption>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { justifyContent: 'space-between', paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm, marginBottom: 2, borderRadius: corner.control },
  direction: { flexGrow: 1 },
  pressure: { minWidth: space.xxl, textAlign: 'right' },
});
