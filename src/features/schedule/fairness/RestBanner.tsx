import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { t } from '../../../i18n/translate';
import { adviceText } from '../../../i18n/turnWords';
import type { RestAdvice } from '../../../lib/schedule/restAdvice';
import type { CrewMember } from '../../../lib/voyage/voyage';
import { Banner } from '../../../ui/Banner';

export function RestBanner({ advice, crew }: { advice: RestAdvice[]; crew: CrewMember[] }) {
  const timeZone = usePhoneZone();
  if (advice.length === 0) return null;
  const text = advice.map((one) => adviceText(one, crew, timeZone)).join('\n');
  return <Banner tone="caution" icon="hotel" title={t('schedule.rest.title')} text={text} />;
}
