import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { backupTimeText } from '../../i18n/backupWords';
import { t } from '../../i18n/translate';
import type { StoredBackup } from '../../lib/backup/api';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Pill } from '../../ui/Pill';
import { Txt } from '../../ui/Txt';

type Props = { stored: StoredBackup; onRestore: () => unknown; onDelete: (name: string) => unknown };

export function StoredBackupCard({ stored, onRestore, onDelete }: Props) {
  const here = useStore(useApp().voyages.list, ({ summaries }) => summaries.some(({ id }) => id === stored.id));
  const time = backupTimeText(stored.updatedAt, usePhoneZone());
  const name = stored.name || t('backup.restore.unnamed');
  return (
    <Card>
      <Column gap="xs">
        <Row wrap>
          <Txt face="strong">{name}</Txt>
          {here && <Pill label={t('backup.restore.here')} icon="check" />}
        </Row>
        <Caption>
          {time} · {Math.ceil(stored.sizeBytes / 1024)}&nbsp;kB
        </Caption>
      </Column>
      <Row>
        <Button grow look={here ? 'secondary' : 'primary'} label={t('backup.restore.action')} onPress={onRestore} />
        <IconButton
          icon="delete-outline"
          color="danger"
          label={t('backup.restore.delete', { name })}
          onPress={() => onDelete(name)}
        />
      </Row>
    </Card>
  );
}
