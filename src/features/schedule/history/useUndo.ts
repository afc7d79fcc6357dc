import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { changeText, newestChangeText } from '../../../i18n/historyWords';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import { useScheduleEdit } from '../useScheduleEdit';

/** The change that Undo would take back, in words, if there is one. */
export function useUndo({ voyage, crew, plan }: VoyageRecord) {
  const timeZone = usePhoneZone();
  const change = useScheduleEdit();
  const step = plan.undo.at(-1);
  if (!step || voyage.status === 'finished') return undefined;
  return {
    step,
    text: changeText(step, crew, timeZone),
    undo: () => change(voyage.id, { kind: 'undo' }, newestChangeText),
  };
}
