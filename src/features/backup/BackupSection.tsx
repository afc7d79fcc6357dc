import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { MenuRow } from '../../ui/MenuRow';
import { Section } from '../../ui/Section';
import { presentSheet } from '../../ui/sheets';
import { SwitchRow } from '../../ui/SwitchRow';
import { BackupStatus } from './BackupStatus';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { RestoreSheet } from './RestoreSheet';

export function BackupSection() {
  const { backup, install, services } = useApp();
  const enabled = usePreference('backupEnabled');
  const everUsed = usePreference('lastBackupAt') !== null;

  async function withInstallId(then: (installId: string) => unknown) {
    const installId = await install.id();
    if (installId) await then(installId);
    else services.toaster.show('danger', t('backup.code.unavailable'));
  }
  const showCode = (installId: string) =>
    presentSheet((close) => <RecoveryCodeSheet installId={installId} onDone={close} />);
  const showBackups = (installId: string) => presentSheet(() => <RestoreSheet ownId={installId} />);

  async function turn(on: boolean) {
    if (on) return withInstallId((installId) => Promise.all([backup.turn(true), showCode(installId)]));
    await backup.turn(false);
    if (everUsed) services.toaster.show('info', t('backup.turnedOff'));
  }

  if (!services.backend.isSetUp) {
    return (
      <Section title={t('backup.title')}>
        <Banner tone="quiet" icon="cloud-off" text={t('backup.notSetUp')} />
      </Section>
    );
  }
  return (
    <Section title={t('backup.title')}>
      <Card>
        <SwitchRow label={t('backup.toggle')} hint={t('backup.toggleHint')} value={enabled} onChange={turn} />
        {enabled && <BackupStatus />}
        {(enabled || everUsed) && (
          <MenuRow
            icon="key"
            label={t('backup.code.title')}
            hint={t('backup.code.hint')}
            onPress={() => withInstallId(showCode)}
          />
        )}
        <MenuRow
          icon="cloud-download"
          label={t('backup.restore.title')}
          hint={t('backup.restore.hint')}
          onPress={() => withInstallId(showBackups)}
        />
      </Card>
    </Section>
  );
}
