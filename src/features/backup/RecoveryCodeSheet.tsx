import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { formatRecoveryCode } from '../../lib/backup/recoveryCode';
import { fileName } from '../../lib/transfer/fileName';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Txt } from '../../ui/Txt';

export function RecoveryCodeSheet({ installId, onDone }: { installId: string; onDone: () => void }) {
  const { files, toaster } = useApp().services;
  const code = formatRecoveryCode(installId);
  const share = () =>
    files
      .share({
        name: fileName(`Crew Watch ${t('backup.code.title')}`, 'txt'),
        mimeType: 'text/plain',
        text: `${code}\n`,
      })
      .catch(() => toaster.show('danger', t('backup.code.shareFailed')));

  return (
    <Sheet title={t('backup.code.title')} footer={<Button label={t('common.done')} onPress={() => onDone()} />}>
      <Card fill="page">
        <Txt face="heading" center selectable testID="recovery-code">
          {code}
        </Txt>
      </Card>
      <Txt>{t('backup.code.keep')}</Txt>
      <Banner tone="caution" icon="lock" text={t('backup.code.secret')} />
      <Button look="secondary" icon="ios-share" label={t('backup.code.share')} onPress={share} />
    </Sheet>
  );
}
