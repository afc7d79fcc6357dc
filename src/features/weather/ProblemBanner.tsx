import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { SitePermissionHint } from '../status/SitePermissionHint';
import type { Weather } from './useWeather';

/** Why the forecast is not being updated. */
export function ProblemBanner({ problem }: { problem: NonNullable<Weather['problem']> }) {
  const { tracking, weather } = useApp();
  const allowed = useStore(tracking.state, ({ access }) => access?.foreground === 'granted' && access.switchedOn);
  const title = t(`weather.problem.${problem}`);

  if (problem !== 'noPosition') {
    const text = t(problem === 'offline' ? 'weather.offlineHint' : 'weather.retryHint');
    return <Banner tone="caution" icon="cloud-off" title={title} text={text} />;
  }
  const allow = () => tracking.allow('foreground').then(weather.refresh);
  return (
    <Banner
      tone="caution"
      icon="location-off"
      title={title}
      text={t(allowed ? 'weather.noFixHint' : 'weather.noAccessHint')}
      actions={[!allowed && { label: t('weather.allow'), look: 'primary', onPress: allow }]}
    >
      {!allowed && <SitePermissionHint />}
    </Banner>
  );
}
