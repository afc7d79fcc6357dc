import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { askYesNo } from '../../ui/ask';
import { useLoggingPermission } from '../logbook/useLoggingPermission';

/** Starts alerts and logging on this phone for a voyage that is under way. It asks before displacing another. */
export function useJoinNow() {
  const { voyages, alerts } = useApp();
  const askForLocation = useLoggingPermission();

  return async (voyageId: string) => {
    const { summaries, activeId } = voyages.list.getState();
    const other = summaries.find(({ id }) => id === activeId && id !== voyageId);
    if (other) {
      const question = { title: t('transfer.join.other', { name: other.name }), text: t('transfer.join.otherHint') };
      if (!(await askYesNo({ ...question, yes: t('transfer.join.switch'), danger: true }))) return;
    }
    await voyages.follow(voyageId);
    await alerts.askPermission();
    await askForLocation();
  };
}
