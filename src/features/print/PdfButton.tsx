import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { useVoyage } from '../../hooks/useVoyage';
import { posterOf } from '../../i18n/printWords';
import { t } from '../../i18n/translate';
import { posterHtml } from '../../lib/print/posterHtml';
import { fileName } from '../../lib/transfer/fileName';
import { afterPaint } from '../../ui/afterPaint';
import { IconButton } from '../../ui/IconButton';
import { usePro } from '../paywall/usePro';

export function PdfButton() {
  const { printer, toaster, clock } = useApp().services;
  const record = useVoyage();
  const { unlock } = usePro();
  const [busy, setBusy] = useState(false);

  async function makePdf() {
    if (!(await unlock())) return;
    await afterPaint();
    const printout = { name: fileName(record.voyage.name, 'pdf'), html: posterHtml(posterOf(record, clock.now())) };
    await printer.print(printout).catch(() => toaster.show('danger', t('print.failed')));
  }

  async function print() {
    if (record.plan.slots.length === 0) return toaster.show('caution', t('print.nothing'));
    setBusy(true);
    await makePdf().finally(() => setBusy(false));
  }

  return <IconButton icon="picture-as-pdf" label={t('print.button')} busy={busy} onPress={print} />;
}
