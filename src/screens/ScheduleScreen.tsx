import { PdfButton } from '../features/print/PdfButton';
import { NoSchedule } from '../features/schedule/NoSchedule';
import { RegenerateButton } from '../features/schedule/RegenerateButton';
import { ScheduleViews } from '../features/schedule/ScheduleViews';
import { VoyagePage } from '../features/voyages/VoyagePage';
import { useVoyage } from '../hooks/useVoyage';
import { t } from '../i18n/translate';

export function ScheduleScreen() {
  const { voyage, plan } = useVoyage();
  const planned = plan.slots.length > 0;
  const actions = (
    <>
      {planned && voyage.status !== 'finished' && <RegenerateButton />}
      <PdfButton />
    </>
  );
  return (
    <VoyagePage title={t('schedule.title')} actions={actions} scroll={!planned}>
      {planned ? <ScheduleViews key={voyage.id} /> : <NoSchedule />}
    </VoyagePage>
  );
}
