import { useVoyage } from '../../hooks/useVoyage';
import type { PlanWarning } from '../../lib/schedule/warnings';
import { ClockNotice } from './ClockNotice';
import { useWarnings } from './warnings/useWarnings';
import { WarningBanner } from './warnings/WarningBanner';
import { WarningStrip } from './warnings/WarningStrip';

/** What bears on the coming watches. Questions of fairness wait on the Schedule screen. */
const URGENT: PlanWarning['code'][] = ['watchSizeDropped', 'shortRest', 'lostEdit', 'doubleWatch'];

export function ScheduleNotices() {
  const record = useVoyage();
  const warnings = useWarnings(record);
  const alone = warnings.find(({ code }) => code === 'alone');
  return (
    <>
      {alone && <WarningBanner record={record} warning={alone} />}
      <WarningStrip record={record} warnings={warnings.filter(({ code }) => URGENT.includes(code))} />
      <ClockNotice />
    </>
  );
}
