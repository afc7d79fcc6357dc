import { HourRow } from '../features/weather/HourRow';
import { useWeather } from '../features/weather/useWeather';
import { WeatherReport } from '../features/weather/WeatherReport';
import { useRoutes } from '../hooks/routes';
import { useApp } from '../hooks/useApp';
import { t } from '../i18n/translate';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Page } from '../ui/Page';

export function WeatherScreen() {
  const routes = useRoutes();
  const { refresh } = useApp().weather;
  const weather = useWeather();
  return (
    <Page
      title={t('weather.title')}
      subtitle={weather.busy && weather.forecast ? t('weather.fetching') : undefined}
      onBack={routes.goBack}
      actions={<IconButton icon="refresh" label={t('weather.update')} disabled={weather.busy} onPress={refresh} />}
      scroll={false}
    >
      <List
        data={weather.hours}
        keyExtractor={({ time }) => String(time)}
        renderItem={({ item, index }) => <HourRow hour={item} first={index === 0} />}
        ListHeaderComponent={<WeatherReport weather={weather} />}
      />
    </Page>
  );
}
