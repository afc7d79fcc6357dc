import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { MAX_FILE_MB } from '../../lib/transfer/format';
import { MenuRow } from '../../ui/MenuRow';
import { usePro } from '../paywall/usePro';

export function ExportRow() {
  const { transfer, services } = useApp();
  const { id } = useVoyage().voyage;
  const { pro, unlock } = usePro();
  const [busy, setBusy] = useState(false);

  async function share() {
    if (!(await unlock())) return;
    setBusy(true);
    const outcome = await transfer.share(id).catch(() => 'failed' as const);
    setBusy(false);
    if (outcome === 'whole') return;
    const text = t(`transfer.exported.${outcome}`, { mb: MAX_FILE_MB });
    services.toaster.show(outcome === 'partial' ? 'caution' : 'danger', text);
  }

  return (
    <MenuRow
      icon="ios-share"
      label={t('transfer.export')}
      hint={t('transfer.exportHint')}
      badge={pro ? undefined : t('common.pro')}
      busy={busy}
      onPress={share}
    />
  );
}
