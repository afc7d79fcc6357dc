import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { refusalText } from '../../i18n/scheduleWords';
import type { Edit } from '../../lib/schedule/edit';

/** Makes a change to a voyage and tells the user what came of it. Resolves false if it was refused. */
export function useScheduleEdit() {
  const { voyages, services } = useApp();
  const timeZone = usePhoneZone();
  return async (voyageId: string, edit: Edit): Promise<boolean> => {
    const outcome = await voyages.edit(voyageId, edit);
    const record = voyages.state.getState().records[voyageId];
    if (!outcome.ok && record) services.toaster.show('danger', refusalText(outcome.refusal, record, timeZone));
    return outcome.ok;
  };
}
