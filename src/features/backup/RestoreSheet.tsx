import { useState } from 'react';

import { usePreference } from '../../hooks/usePreference';
import { requestProblemText } from '../../i18n/backupWords';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { presentSheet } from '../../ui/sheets';
import { Txt } from '../../ui/Txt';
import { Waiting } from '../../ui/Waiting';
import { CodeEntrySheet } from './CodeEntrySheet';
import { ListSheet } from './ListSheet';
import { StoredBackupCard } from './StoredBackupCard';
import { useStoredBackups } from './useStoredBackups';

/** Opens on this phone's backups. A recovery code switches it to another phone's, until it is closed. */
export function RestoreSheet({ ownId }: { ownId: string }) {
  const [installId, setInstallId] = useState(ownId);
  const enterCode = () =>
    void presentSheet<string>((close) => <CodeEntrySheet onFound={close} />).then(
      (found) => found && setInstallId(found),
    );
  return <Backups key={installId} installId={installId} own={installId === ownId} onEnterCode={enterCode} />;
}

function Backups({ installId, own, onEnterCode }: { installId: string; own: boolean; onEnterCode: () => void }) {
  const { listing, reload, restore, remove } = useStoredBackups(installId);
  const backupOn = usePreference('backupEnabled');
  const backups = listing?.ok ? listing.value : [];
  const ids = backups.map(({ id }) => id);

  function intro() {
    if (!listing) return <Waiting />;
    if (!listing.ok) {
      const retry = { label: t('common.retry'), onPress: reload };
      return <Banner tone="danger" text={requestProblemText(listing.problem)} actions={[retry]} />;
    }
    if (backups.length === 0) {
      return <Empty icon="cloud-queue" title={t('backup.restore.none')} text={t('backup.restore.noneHint')} />;
    }
    return <Txt color="quiet">{t(`backup.restore.${own ? 'own' : backupOn ? 'otherWhileOn' : 'other'}`)}</Txt>;
  }

  const deleteAll = () => remove(t('backup.restore.deleteAllTitle'), ids);
  return (
    <ListSheet
      title={t('backup.restore.title')}
      above={intro()}
      items={backups}
      card={(stored) => (
        <StoredBackupCard
          stored={stored}
          onRestore={() => restore(stored.id)}
          onDelete={(name) => remove(t('backup.restore.deleteTitle', { name }), [stored.id])}
        />
      )}
      below={
        ids.length > 1 ? <Button look="danger" label={t('backup.restore.deleteAll')} onPress={deleteAll} /> : undefined
      }
      footer={
        <Button
          look={ids.length > 0 ? 'secondary' : 'primary'}
          icon="key"
          label={t('backup.code.enter')}
          onPress={onEnterCode}
        />
      }
    />
  );
}
