import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { askYesNo } from '../../ui/ask';

/** Says why the app wants the position, and then lets the system ask. A refusal is left to the status line. */
export function useLoggingPermission() {
  const { tracking, services } = useApp();
  return async () => {
    if ((await services.locator.access()).foreground !== 'askable') return;
    const agreed = await askYesNo({
      title: t('logbook.permission.title'),
      text: t('logbook.permission.text'),
      yes: t('logbook.permission.yes'),
      no: t('logbook.permission.no'),
    });
    if (agreed) await tracking.ask('foreground');
  };
}
