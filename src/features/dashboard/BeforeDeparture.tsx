import { useRoutes } from '../../hooks/routes';
import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { watchkeepers } from '../../lib/schedule/eligibility';
import { Banner } from '../../ui/Banner';
import { Empty } from '../../ui/Empty';
import { useScheduleEdit } from '../schedule/useScheduleEdit';
import { StartButton } from './StartButton';

/** The next step for a voyage that has not been started. */
export function BeforeDeparture() {
  const record = useVoyage();
  const routes = useRoutes();
  const edit = useScheduleEdit();

  if (record.plan.generated) {
    return (
      <Banner tone="info" title={t('voyage.start.notYet')} text={t('voyage.start.notYetHint')}>
        <StartButton />
      </Banner>
    );
  }
  if (watchkeepers(record).length < 2) {
    const action = { label: t('voyage.toCrew'), onPress: () => routes.navigate('Crew') };
    return <Empty icon="groups" title={t('crew.empty')} text={t('crew.emptyHint')} action={action} />;
  }
  const action = { label: t('crew.generate'), onPress: () => edit(record.voyage.id, { kind: 'generate' }) };
  return <Empty icon="calendar-view-week" title={t('voyage.noPlan')} text={t('voyage.noPlanHint')} action={action} />;
}
