import { useNow } from '../../hooks/useNow';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyage } from '../../hooks/useVoyage';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { useEndVoyage } from './useEndVoyage';

/** A voyage outlasts its planned end, so that a late boat is not left without watches. This says how to stop it. */
export function Overdue() {
  const { endAt } = useVoyage().voyage;
  const timeZone = usePhoneZone();
  const now = useNow();
  const end = useEndVoyage();
  if (endAt === null || now < endAt) return null;
  return (
    <Banner
      tone="info"
      icon="flag"
      title={t('voyage.overdue')}
      text={t('voyage.overdueHint', { time: momentText(endAt, timeZone) })}
      actions={[{ label: t('voyage.end'), onPress: end }]}
    />
  );
}
