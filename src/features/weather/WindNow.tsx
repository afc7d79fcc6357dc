import { StyleSheet } from 'react-native';

import { usePreference } from '../../hooks/usePreference';
import { numberText, speedIn } from '../../i18n/numberWords';
import { t } from '../../i18n/translate';
import { windFromText } from '../../i18n/weatherWords';
import type { ForecastHour } from '../../lib/weather/forecast';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { WindCompass } from './WindCompass';

export function WindNow({ hour: { windKn, gustKn, dirDeg, pressureHpa } }: { hour: ForecastHour }) {
  const unit = usePreference('speedUnit');
  const speed = (kn: number | null) => (kn === null ? t('weather.unknown') : speedIn(unit, kn).text);
  return (
    <Card testID="wind-now">
      <Row gap="lg" wrap style={styles.row}>
        <WindCompass dirDeg={dirDeg} />
        <Column gap="xs" style={styles.figures}>
          <Txt face="overline" color="quiet">
            {t('weather.now')}
          </Txt>
          <Txt face={windKn === null ? 'heading' : 'readout'}>{speed(windKn)}</Txt>
          {dirDeg !== null && <Txt face="heading">{windFromText(dirDeg)}</Txt>}
          <Txt>{`${t('weather.gusts')} ${speed(gustKn)}`}</Txt>
          {pressureHpa !== null && <Txt color="quiet">{`${numberText(pressureHpa)}\u00a0hPa`}</Txt>}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-evenly' }, figures: { maxWidth: '100%' } });
