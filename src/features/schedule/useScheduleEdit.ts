import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { movedText, refusalText, warningText } from '../../i18n/scheduleWords';
import type { Edit } from '../../lib/schedule/edit';
import type { VoyageRecord } from '../../lib/schedule/plan';
import { afterPaint } from '../../ui/afterPaint';

const MOST_LOST_NAMED = 2;

type DoneText = (after: VoyageRecord, timeZone: string) => string;

/**
 * Makes a change to a voyage and tells the user what came of it. Resolves false if it was refused.
 * A toast replaces the one before, so give any news of your own as `doneText`, and it leads the same toast.
 */
export function useScheduleEdit() {
  const { voyages, services } = useApp();
  const timeZone = usePhoneZone();

  return async (voyageId: string, edit: Edit, doneText?: DoneText): Promise<boolean> => {
    await afterPaint();
    const held = () => voyages.state.getState().records[voyageId];
    const before = held();
    const outcome = await voyages.edit(voyageId, edit);
    if (!outcome.ok) {
      const record = held();
      if (record) services.toaster.show('danger', refusalText(outcome.refusal, record, timeZone));
      return false;
    }
    const { record, lostEdits } = outcome;
    const lost = lostEdits
      .slice(0, MOST_LOST_NAMED)
      .map((lostEdit) => warningText({ code: 'lostEdit', edit: lostEdit }, record, timeZone));
    const moved = before && movedText(before, record, services.clock.now(), timeZone);
    const news = [doneText?.(record, timeZone), ...lost, moved].filter(Boolean).join('\n');
    if (news) services.toaster.show(lost.length > 0 ? 'caution' : moved ? 'info' : 'good', news);
    return true;
  };
}
