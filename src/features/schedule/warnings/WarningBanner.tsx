import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { warningText } from '../../../i18n/scheduleWords';
import { t } from '../../../i18n/translate';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import type { PlanWarning } from '../../../lib/schedule/warnings';
import { Banner } from '../../../ui/Banner';
import { useScheduleEdit } from '../useScheduleEdit';
import { mendFor } from './mends';
import { NightsPreview } from './NightsPreview';

type Props = { record: VoyageRecord; warning: PlanWarning; onMended?: () => void };

/** A warning in full, with the button that mends it. */
export function WarningBanner({ record, warning, onMended }: Props) {
  const timeZone = usePhoneZone();
  const change = useScheduleEdit();
  const mend = mendFor(warning);
  return (
    <Banner
      tone={warning.code === 'alone' ? 'danger' : 'caution'}
      title={t(`schedule.headline.${warning.code}`)}
      text={warningText(warning, record, timeZone)}
      actions={[
        mend && {
          label: mend.label,
          look: 'primary',
          onPress: async () => (await change(record.voyage.id, mend.edit)) && onMended?.(),
        },
      ]}
    >
      {mend && warning.code === 'unevenNights' && <NightsPreview record={record} />}
    </Banner>
  );
}
