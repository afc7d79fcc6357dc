import { useStore } from 'zustand';

import { useRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n/translate';
import { outlookText } from '../../i18n/weatherWords';
import { MINUTE_MS } from '../../lib/time/spans';
import { stormOutlook } from '../../lib/weather/outlook';
import { Notice } from '../../ui/Notice';
import { outlookLooks } from './OutlookBanner';

/** For the top of the dashboard, since the weather's own card is out of view on a phone. */
export function StormNotice() {
  const routes = useRoutes();
  const unit = usePreference('speedUnit');
  const timeZone = usePhoneZone();
  const forecast = useStore(useApp().weather.cache, (cache) => cache.forecast);
  const now = useNow(MINUTE_MS, forecast);
  const outlook = stormOutlook(forecast, now);
  if (outlook.state !== 'warning') return null;
  return (
    <Notice
      {...outlookLooks.warning}
      label={t('weather.outlook.warning')}
      hint={outlookText(outlook, unit, now, timeZone)}
      onPress={() => routes.navigate('Weather')}
    />
  );
}
