import { useCallback } from 'react';

import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { numberText, speedIn } from '../../i18n/numberWords';
import { t } from '../../i18n/translate';
import { METRES_PER_NM } from '../../lib/geo/position';
import { metresAt } from '../../lib/log/track';
import { DAY_MS, HOUR_MS } from '../../lib/time/spans';
import { Tiles } from '../../ui/Tiles';
import { useLogReading } from './useLogReading';

const UNKNOWN = '–';
/** From here on a decimal no longer fits the tile. */
const LONG_WAY = 1000;

export function LogTotals({ voyageId }: { voyageId: string }) {
  const { logbook } = useApp();
  const speedUnit = usePreference('speedUnit');
  const totals = useLogReading(useCallback(() => logbook.totals(voyageId), [logbook, voyageId])).value;
  const { distanceM = 0, underWayMs = 0 } = totals ?? {};
  const miles = distanceM / METRES_PER_NM;
  const speed = speedIn(speedUnit, distanceM / metresAt(1, underWayMs), 1);
  const inDays = underWayMs >= 3 * DAY_MS;
  return (
    <Tiles
      figures={[
        {
          label: t('logbook.distance'),
          value: totals ? numberText(miles, miles < LONG_WAY ? 1 : 0) : UNKNOWN,
          unit: t('common.nm'),
        },
        {
          label: t('logbook.underWay'),
          value: totals ? numberText(underWayMs / (inDays ? DAY_MS : HOUR_MS), 1) : UNKNOWN,
          unit: t(inDays ? 'logbook.days' : 'logbook.hours'),
        },
        { label: t('logbook.average'), value: underWayMs > 0 ? speed.value : UNKNOWN, unit: speed.unit },
      ]}
    />
  );
}
