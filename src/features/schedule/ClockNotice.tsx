import { useEffect, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyage } from '../../hooks/useVoyage';
import { zoneText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { clocksDiffer } from '../../lib/scheduleView/timeline';
import { HOUR_MS } from '../../lib/time/spans';
import { declineClock, readDeclinedClock } from '../../store/declinedClock';
import { Banner } from '../../ui/Banner';
import { useScheduleEdit } from './useScheduleEdit';

/** Offers to move the ship's clock to the phone's. Once declined, it asks again when either has changed. */
export function ClockNotice() {
  const { vault, lifecycle } = useApp();
  const { voyage } = useVoyage();
  const timeZone = usePhoneZone();
  const now = useNow(HOUR_MS);
  const change = useScheduleEdit();
  const [declined, setDeclined] = useState<string | null>();
  const differ = clocksDiffer(timeZone, voyage.timeZone, now);
  const zones = `${voyage.timeZone} ${timeZone}`;

  useEffect(() => {
    if (differ) lifecycle.spawn(readDeclinedClock(vault, voyage.id).then(setDeclined));
  }, [differ, lifecycle, vault, voyage.id]);

  function decline() {
    setDeclined(zones);
    lifecycle.spawn(declineClock(vault, voyage.id, zones));
  }

  if (!differ || declined === undefined || declined === zones) return null;
  return (
    <Banner
      tone="info"
      icon="public"
      title={t('schedule.clock.title')}
      text={t('schedule.clock.text', { phone: zoneText(timeZone, now), ship: zoneText(voyage.timeZone, now) })}
      actions={[
        {
          label: t('schedule.clock.follow'),
          onPress: () => change(voyage.id, { kind: 'configure', changes: { timeZone } }),
        },
        { label: t('schedule.clock.keep'), onPress: decline },
      ]}
    />
  );
}
