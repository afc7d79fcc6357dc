import { usePhoneZone } from '../../hooks/usePhoneZone';
import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n/translate';
import { outlookText } from '../../i18n/weatherWords';
import { Banner } from '../../ui/Banner';
import type { Weather } from './useWeather';

export const outlookLooks = {
  warning: { tone: 'danger', icon: 'storm' },
  clear: { tone: 'good', icon: 'check-circle' },
  unknown: { tone: 'caution', icon: 'help' },
} as const;

export function OutlookBanner({ weather: { outlook, now } }: { weather: Weather }) {
  const text = outlookText(outlook, usePreference('speedUnit'), now, usePhoneZone());
  return <Banner {...outlookLooks[outlook.state]} title={t(`weather.outlook.${outlook.state}`)} text={text} />;
}
