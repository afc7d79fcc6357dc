import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyage } from '../../hooks/useVoyage';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { slotIndexAt } from '../../lib/schedule/lookup';
import { ask, askYesNo } from '../../ui/ask';
import { useLoggingPermission } from '../logbook/useLoggingPermission';
import { useScheduleEdit } from '../schedule/useScheduleEdit';

export function useStartVoyage() {
  const { voyages, alerts, services, lifecycle } = useApp();
  const { voyage, plan } = useVoyage();
  const timeZone = usePhoneZone();
  const edit = useScheduleEdit();
  const askToLog = useLoggingPermission();

  /** A start during the first watch is on time. Before or after it, the departure may move to now. */
  function askAboutDeparture() {
    if (slotIndexAt(plan.slots, services.clock.now()) === 0) return false;
    const time = momentText(voyage.startAt, timeZone);
    return ask({ title: t('voyage.start.early'), text: t('voyage.start.earlyHint', { time }) }, [
      { answer: true, label: t('voyage.start.leaveNow') },
      { answer: false, label: t('voyage.start.keepTime'), look: 'secondary' },
    ]);
  }

  return async () => {
    const other = voyages.active()?.voyage;
    if (other) {
      const text = t('voyage.start.otherHint', { name: other.name });
      if (!(await askYesNo({ title: t('voyage.start.other'), text, yes: t('voyage.start.endOther') }))) return false;
    }
    const departNow = await askAboutDeparture();
    if (departNow === undefined) return false;
    // The other voyage ends only once this one has started, so that a refusal changes nothing.
    if (!(await edit(voyage.id, { kind: 'start', departNow }))) return false;
    if (other) await voyages.edit(other.id, { kind: 'end' });
    lifecycle.spawn(alerts.askPermission().finally(askToLog));
    return true;
  };
}
