import { factsText } from '../../../i18n/listWords';
import { t } from '../../../i18n/translate';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import type { PlanWarning } from '../../../lib/schedule/warnings';
import { Sheet } from '../../../ui/Sheet';
import { presentSheet } from '../../../ui/sheets';
import { useIsCramped } from '../../../ui/useIsCramped';
import { mendFor } from './mends';
import { NightsStrip } from './NightsStrip';
import { Strip } from './Strip';
import { WarningBanner } from './WarningBanner';

/** Working out the shared nights of a longer plan takes seconds of battery, so it waits to be asked for. */
const MOST_DAYS_PREVIEWED = 62;

/** However many warnings there are, one row names the most urgent and opens them all. */
export function WarningStrip({ record, warnings }: { record: VoyageRecord; warnings: PlanWarning[] }) {
  const cramped = useIsCramped();
  const [first] = warnings;
  if (!first) return null;
  const others = warnings.length > 1 && t('schedule.mend.others', { count: warnings.length - 1 });

  const showAll = () =>
    presentSheet((close) => (
      <Sheet title={t('schedule.mend.title')}>
        {warnings.map((warning, index) => (
          <WarningBanner key={index} record={record} warning={warning} onMended={close} />
        ))}
      </Sheet>
    ));

  if (first.code === 'unevenNights' && !first.sharing && !cramped && record.plan.days.length <= MOST_DAYS_PREVIEWED) {
    return <NightsStrip record={record} spreadMs={first.spreadMs} others={others} onPress={showAll} />;
  }
  return (
    <Strip
      loud={first.code === 'alone'}
      title={t(`schedule.headline.${first.code}`)}
      detail={factsText(mendFor(first)?.label, others)}
      onPress={showAll}
    />
  );
}
