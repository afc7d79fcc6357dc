import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { useVoyage } from '../../hooks/useVoyage';
import { posterOf } from '../../i18n/printWords';
import { t } from '../../i18n/translate';
import { posterHtml } from '../../lib/print/posterHtml';
import { fileName } from '../../lib/transfer/fileName';
import { IconButton } from '../../ui/IconButton';
import { usePro } from '../paywall/usePro';

export function PdfButton() {
  const { printer, toaster, clock } = useApp().services;
  const record = useVoyage();
  const { unlock } = usePro();
  const [busy, setBusy] = useState(false);

  async function print() {
    if (record.plan.slots.length === 0) return toaster.show('caution', t('print.nothing'));
    if (!(await unlock())) return;
    const printout = { name: fileName(record.voyage.name, 'pdf'), html: posterHtml(posterOf(record, clock.now())) };
    setBusy(true);
    await printer.print(printout).catch(() => toaster.show('danger', t('print.failed')));
    setBusy(false);
  }

  return <IconButton icon="picture-as-pdf" label={t('print.button')} disabled={busy} onPress={print} />;
}
