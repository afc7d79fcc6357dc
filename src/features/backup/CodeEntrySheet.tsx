import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { requestProblemText } from '../../i18n/backupWords';
import { t } from '../../i18n/translate';
import { parseRecoveryCode } from '../../lib/backup/recoveryCode';
import { confirmDiscard } from '../../ui/ask';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

/** Stays open until the code leads to backups, so that one wrong character does not cost all 32. */
export function CodeEntrySheet({ onFound }: { onFound: (installId: string) => void }) {
  const { backend } = useApp().services;
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  async function find() {
    const installId = parseRecoveryCode(typed);
    if (!installId) return setError(t('backup.code.malformed'));
    setError(undefined);
    const answer = await backend.listBackups(installId);
    if (answer.ok && answer.value.length > 0) onFound(installId);
    else setError(answer.ok ? t('backup.code.unknown') : requestProblemText(answer.problem));
  }

  return (
    <Sheet
      title={t('backup.code.enter')}
      mayDismiss={typed.trim() ? confirmDiscard : undefined}
      footer={<Button label={t('backup.code.find')} onPress={find} />}
    >
      <TextField
        label={t('backup.code.title')}
        hint={t('backup.code.enterHint')}
        error={error}
        value={typed}
        onChangeText={setTyped}
        multiline
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
