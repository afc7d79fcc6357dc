import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { presentSheet } from '../../ui/sheets';
import { useScheduleEdit } from './useScheduleEdit';

export function RegenerateButton() {
  const { voyage } = useVoyage();
  const change = useScheduleEdit();
  const regenerate = () => change(voyage.id, { kind: 'generate' });
  const confirm = () =>
    presentSheet((close) => (
      <Sheet
        title={t('schedule.regenerate')}
        subtitle={t('schedule.regenerateHint')}
        footer={<Button label={t('schedule.regenerateYes')} onPress={() => regenerate().then(() => close())} />}
      />
    ));
  return <IconButton icon="autorenew" label={t('schedule.regenerate')} onPress={confirm} />;
}
