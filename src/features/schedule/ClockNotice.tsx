import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { usePreference } from '../../hooks/usePreference';
import { useVoyage } from '../../hooks/useVoyage';
import { zoneText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { clocksDiffer } from '../../lib/scheduleView/timeline';
import { HOUR_MS } from '../../lib/time/spans';
import { Banner } from '../../ui/Banner';
import { useScheduleEdit } from './useScheduleEdit';

/** Offers to move the ship's clock to the phone's. Once declined, it asks again when either has changed. */
export function ClockNotice() {
  const { settings } = useApp();
  const { voyage } = useVoyage();
  const timeZone = usePhoneZone();
  const now = useNow(HOUR_MS);
  const change = useScheduleEdit();
  const declined = usePreference('declinedClock');
  const question = [voyage.id, voyage.timeZone, timeZone].join(' ');
  if (declined === question || !clocksDiffer(timeZone, voyage.timeZone, now)) return null;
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
        { label: t('schedule.clock.keep'), onPress: () => settings.patch({ declinedClock: question }) },
      ]}
    />
  );
}
