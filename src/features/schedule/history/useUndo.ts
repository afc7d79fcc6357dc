import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { changeText, newestChangeText } from '../../../i18n/historyWords';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import { useScheduleEdit } from '../useScheduleEdit';

/** The change that Undo would take back, in words, or null if there is none. */
export function useUndo({ voyage, crew, plan }: VoyageRecord) {
  const timeZone = usePhoneZone();
  const change = useScheduleEdit();
  const step = plan.undo.at(-1);
  if (!step || voyage.status === 'finished') return null;
  return { step, text: changeText(step, crew, timeZone), undo: () => change(voyage.id, { kind: 'undo' }, newestChangeText) };
}
