import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';

export function BrowserNote() {
  if (useApp().services.device.platform !== 'web') return null;
  return <Banner tone="quiet" icon="smartphone" text={t('settings.browserNote')} />;
}
