import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Caption } from '../../ui/Caption';

/** A page cannot open the browser's settings, so once a permission is refused no button can mend it. */
export function SitePermissionHint() {
  if (useApp().services.device.platform !== 'web') return null;
  return <Caption>{t('settings.sitePermission')}</Caption>;
}
