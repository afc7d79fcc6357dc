import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { briefText } from '../../i18n/anchorWords';
import { t } from '../../i18n/translate';
import { SECOND_MS } from '../../lib/time/spans';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Column } from '../../ui/Layout';

function Countdown({ dueAt, onCancel }: { dueAt: number; onCancel: () => unknown }) {
  const time = briefText(dueAt - useNow(SECOND_MS));
  return (
    <Banner
      tone="info"
      icon="alarm"
      title={t('anchor.test.coming', { time })}
      text={t('anchor.test.comingText')}
      actions={[{ label: t('common.cancel'), onPress: onCancel }]}
    />
  );
}

export function TestAlarm() {
  const { test } = useApp().anchor;
  const dueAt = useStore(test.state, (state) => state.dueAt);
  if (dueAt !== null) return <Countdown dueAt={dueAt} onCancel={test.end} />;
  return (
    <Column gap="sm">
      <Button look="secondary" icon="volume-up" label={t('anchor.test.button')} onPress={test.begin} />
      <Caption>{t('anchor.test.hint')}</Caption>
    </Column>
  );
}
