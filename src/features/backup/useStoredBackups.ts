import { useEffect, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { requestProblemText } from '../../i18n/backupWords';
import { t } from '../../i18n/translate';
import type { StoredBackup } from '../../lib/backup/api';
import { readVoyageFile } from '../../lib/transfer/readVoyageFile';
import type { Answer } from '../../services/backend/types';
import { askYesNo } from '../../ui/ask';
import { useImport } from '../transfer/useImport';

/** An install's backups on the server, and what can be done with them. `listing` is null while it is fetched. */
export function useStoredBackups(installId: string) {
  const { backup, services } = useApp();
  const { backend, toaster } = services;
  const takeIn = useImport();
  const [listing, setListing] = useState<Answer<StoredBackup[]> | null>(null);

  useEffect(() => {
    if (listing === null) void backend.listBackups(installId).then(setListing);
  }, [backend, installId, listing]);

  async function restore(id: string) {
    const file = await backup.download(installId, id);
    if (file.ok) {
      if ((await takeIn(readVoyageFile(file.text))) === id) await backup.noteRestored(installId, id);
    } else if (file.problem === 'tooLarge' || file.problem === 'damaged') {
      await takeIn({ ok: false, fault: { code: file.problem === 'damaged' ? 'broken' : 'tooLarge' } });
    } else toaster.show('danger', requestProblemText(file.problem));
  }

  async function remove(title: string, ids: string[]) {
    if (!(await askYesNo({ title, text: t('backup.restore.deleteHint'), yes: t('common.delete'), danger: true })))
      return;
    for (const id of ids) {
      const answer = await backup.remove(installId, id);
      if (!answer.ok) return toaster.show('danger', requestProblemText(answer.problem));
      setListing((held) => (held?.ok ? { ok: true, value: held.value.filter((stored) => stored.id !== id) } : held));
    }
  }

  return { listing, reload: () => setListing(null), restore, remove };
}
