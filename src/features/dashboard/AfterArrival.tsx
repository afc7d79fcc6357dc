import { useRoutes } from '../../hooks/routes';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyage } from '../../hooks/useVoyage';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { Empty } from '../../ui/Empty';
import { LogTotals } from '../logbook/LogTotals';

export function AfterArrival() {
  const { voyage } = useVoyage();
  const routes = useRoutes();
  const time = momentText(voyage.endedAt ?? voyage.updatedAt, usePhoneZone());
  const action = { label: t('voyage.toLogbook'), onPress: () => routes.navigate('Logbook') };
  return (
    <>
      <Empty icon="flag" title={t('voyage.ended')} text={t('voyage.endedHint', { time })} action={action} />
      <LogTotals voyageId={voyage.id} />
    </>
  );
}
