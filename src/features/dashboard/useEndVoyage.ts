import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { askYesNo } from '../../ui/ask';
import { useScheduleEdit } from '../schedule/useScheduleEdit';

export function useEndVoyage() {
  const { id } = useVoyage().voyage;
  const edit = useScheduleEdit();
  return async () => {
    const question = { title: t('voyage.endTitle'), text: t('voyage.endHint'), yes: t('voyage.end'), danger: true };
    if (await askYesNo(question)) await edit(id, { kind: 'end' });
  };
}
