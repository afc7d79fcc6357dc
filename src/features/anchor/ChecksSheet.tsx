import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Checks } from './Checks';

export function ChecksSheet({ onStart }: { onStart: () => void }) {
  const mended = useStore(useApp().anchor.checks.state, ({ gaps }) => gaps?.length === 0);
  const footer = mended ? (
    <Button label={t('anchor.start')} onPress={onStart} />
  ) : (
    <Button look="danger" label={t('anchor.startAnyway')} onPress={onStart} />
  );
  return (
    <Sheet title={t('anchor.checks.title')} footer={footer}>
      <Checks />
    </Sheet>
  );
}
