import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { useJoinNow } from './useJoinNow';

export function JoinNowBanner() {
  const { id } = useVoyage().voyage;
  const join = useJoinNow();
  return (
    <Banner
      tone="caution"
      icon="notifications-off"
      title={t('transfer.join.title')}
      text={t('transfer.join.hint')}
      actions={[{ label: t('transfer.join.now'), look: 'primary', onPress: () => join(id) }]}
    />
  );
}
