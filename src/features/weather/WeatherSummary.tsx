import { StyleSheet } from 'react-native';

import { useRoutes } from '../../hooks/routes';
import { usePreference } from '../../hooks/usePreference';
import { factsText } from '../../i18n/listWords';
import { t } from '../../i18n/translate';
import { originText, windText } from '../../i18n/weatherWords';
import { Caption } from '../../ui/Caption';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Pill } from '../../ui/Pill';
import { Txt } from '../../ui/Txt';
import { outlookLooks } from './OutlookBanner';
import { useWeather } from './useWeather';

export function WeatherSummary() {
  const routes = useRoutes();
  const unit = usePreference('speedUnit');
  const { forecast, boat, now, current, outlook, busy, problem } = useWeather();
  const warning = outlook.state === 'warning';
  const without = t(busy ? 'weather.fetching' : forecast ? 'weather.runOut' : 'weather.none');
  const facts = factsText(problem && t(`weather.problem.${problem}`), forecast && originText(forecast, boat, now));

  return (
    <Card testID="weather-summary" edge={warning ? 'danger' : 'outline'} onPress={() => routes.navigate('Weather')}>
      <Row wrap style={styles.top}>
        <Txt face="overline" color="quiet">
          {t('weather.title')}
        </Txt>
        {forecast && <Pill {...outlookLooks[outlook.state]} label={t(`weather.outlook.${outlook.state}`)} />}
      </Row>
      <Row gap="md">
        <Column gap="xs" grow>
          <Txt face="strong">{current ? windText(current, unit) : without}</Txt>
          <Caption>{facts}</Caption>
          {forecast && <Caption>Open-Meteo.com</Caption>}
        </Column>
        <Icon name="chevron-right" color="quiet" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ top: { justifyContent: 'space-between' } });
