import { t } from '../../i18n/translate';
import { originText } from '../../i18n/weatherWords';
import { Empty } from '../../ui/Empty';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Txt } from '../../ui/Txt';
import { Waiting } from '../../ui/Waiting';
import { OutlookBanner } from './OutlookBanner';
import { ProblemBanner } from './ProblemBanner';
import type { Weather } from './useWeather';
import { WeatherCredit } from './WeatherCredit';
import { WindNow } from './WindNow';

/** Everything above the list of hours. */
export function WeatherReport({ weather }: { weather: Weather }) {
  const { forecast, boat, now, current, hours, busy, problem } = weather;
  return (
    <Column>
      {forecast && <OutlookBanner weather={weather} />}
      {problem && <ProblemBanner problem={problem} />}
      {current && <WindNow hour={current} />}
      {forecast && (
        <Column gap="none">
          <Txt face="strong">{originText(forecast, boat, now)}</Txt>
          <WeatherCredit />
        </Column>
      )}
      {hours.length > 0 ? (
        <Section title={t('weather.hours')} />
      ) : busy ? (
        <Waiting text={t('weather.fetching')} />
      ) : (
        <Empty icon="air" title={t(forecast ? 'weather.runOut' : 'weather.none')} text={t('weather.noneHint')} />
      )}
    </Column>
  );
}
