import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { SitePermissionHint } from './SitePermissionHint';

/** Whatever stands between a watch alert and a sleeper, with the button that mends it. */
export function AlertBanner() {
  const { alerts, services } = useApp();
  const { permission, failed } = useStore(alerts.state);
  const open = (page: 'notifications' | 'exactAlarms') => ({
    label: t('common.openSettings'),
    onPress: () => services.notifier.openSettings(page),
  });

  if (permission && permission.notifications !== 'granted') {
    const asks = permission.notifications === 'undetermined' || services.device.platform === 'web';
    const allow = { label: t('watch.banner.allow'), onPress: alerts.askPermission };
    return (
      <Banner
        tone="danger"
        icon="notifications-off"
        title={t('watch.banner.off')}
        text={t('watch.banner.offHint')}
        actions={[asks ? allow : open('notifications')]}
      >
        <SitePermissionHint />
      </Banner>
    );
  }
  if (failed) {
    const retry = { label: t('common.retry'), onPress: alerts.sync };
    return (
      <Banner tone="danger" title={t('watch.banner.failed')} text={t('watch.banner.failedHint')} actions={[retry]} />
    );
  }
  if (permission && !permission.exactAlarms) {
    const actions = [open('exactAlarms')];
    return <Banner tone="caution" title={t('watch.banner.late')} text={t('watch.banner.lateHint')} actions={actions} />;
  }
  return null;
}
