import { factsText } from '../../../i18n/listWords';
import { hoursText } from '../../../i18n/scheduleWords';
import { t } from '../../../i18n/translate';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import { SHARE_NIGHTS } from '../../../lib/scheduleView/passes';
import { Button } from '../../../ui/Button';
import { useScheduleEdit } from '../useScheduleEdit';
import { Strip } from './Strip';
import { useNightsPreview } from './useNightsPreview';

type Props = { record: VoyageRecord; spreadMs: number; others: string | false; onPress: () => unknown };

/** Uneven nights, as they are and as they would be, with the one tap that shares them. */
export function NightsStrip({ record, spreadMs, others, onPress }: Props) {
  const change = useScheduleEdit();
  const preview = useNightsPreview(record);
  const after = preview?.ok ? hoursText(preview.spreadMs.after) : '…';
  const gap = t('schedule.mend.gap', { before: hoursText(spreadMs), after });
  const helps = !preview || (preview.ok && preview.spreadMs.after < spreadMs);
  return (
    <Strip
      title={t('schedule.headline.unevenNights')}
      detail={factsText(gap, others)}
      onPress={onPress}
      action={
        helps && <Button label={t('schedule.mend.evenOut')} onPress={() => change(record.voyage.id, SHARE_NIGHTS)} />
      }
    />
  );
}
