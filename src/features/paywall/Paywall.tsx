import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import type { TextKey } from '../../i18n/catalogue';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { Txt } from '../../ui/Txt';

const perks = [
  ['anchor', 'anchor'],
  ['pdf', 'picture-as-pdf'],
  ['files', 'ios-share'],
  ['modes', 'supervisor-account'],
] as const;

export function Paywall({ onUnlocked }: { onUnlocked: () => void }) {
  const { entitlement, services } = useApp();
  const [problem, setProblem] = useState<TextKey | null>(null);

  async function attempt(action: 'buy' | 'restore') {
    const result = await entitlement[action]().catch(() => 'failed' as const);
    if (result === 'granted') {
      services.toaster.show('good', t('settings.pro.unlocked'));
      onUnlocked();
    } else if (result === 'none') setProblem(action === 'restore' ? 'settings.pro.nothingToRestore' : null);
    else setProblem(result === 'unavailable' ? 'settings.pro.unavailable' : 'settings.pro.failed');
  }

  const footer = (
    <>
      {problem && <Banner tone="danger" text={t(problem)} />}
      <Button label={t('settings.pro.buy')} onPress={() => attempt('buy')} />
      <Button label={t('settings.pro.restore')} look="secondary" onPress={() => attempt('restore')} />
    </>
  );
  return (
    <Sheet title={t('settings.pro.title')} subtitle={t('settings.pro.pitch')} footer={footer}>
      {perks.map(([perk, icon]) => (
        <Row key={perk} gap="md">
          <Icon name={icon} color="accent" />
          <Column gap="none" grow>
            <Txt face="strong">{t(`settings.pro.${perk}`)}</Txt>
            <Caption>{t(`settings.pro.${perk}Hint`)}</Caption>
          </Column>
        </Row>
      ))}
    </Sheet>
  );
}
