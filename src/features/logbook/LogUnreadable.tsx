import { t } from '../../i18n/translate';
import { Empty } from '../../ui/Empty';

export function LogUnreadable({ onRetry }: { onRetry: () => void }) {
  return (
    <Empty
      icon="error-outline"
      title={t('logbook.unreadable')}
      text={t('logbook.unreadableText')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
