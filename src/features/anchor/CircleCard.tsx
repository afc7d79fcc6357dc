import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { isOutside } from '../../lib/anchor/evidence';
import { clampRadius } from '../../lib/anchor/radius';
import type { Position } from '../../lib/geo/position';
import { askYesNo } from '../../ui/ask';
import { Card } from '../../ui/Card';
import { MenuRow } from '../../ui/MenuRow';
import { presentSheet } from '../../ui/sheets';
import { MoveAnchorSheet } from './MoveAnchorSheet';
import { RadiusSlider } from './RadiusSlider';
import { SuggestRadiusSheet } from './SuggestRadiusSheet';
import { useAnchorage, useLength, useWatch } from './useAnchorage';

export function CircleCard() {
  const { setup } = useApp().anchor;
  const length = useLength();
  const watch = useWatch();
  const { circle, boat } = useAnchorage() ?? {};
  const rememberedM = useStore(setup.gear.state, (gear) => gear.radiusM);
  const radiusM = circle?.radiusM ?? rememberedM;

  async function resize(wantedM: number) {
    const nextM = clampRadius(wantedM);
    const shutsOut = watch && boat && !isOutside(watch, boat) && isOutside({ ...watch, radiusM: nextM }, boat);
    const question = {
      title: t('anchor.move.outside'),
      yes: t('anchor.radius.use', { radius: length(nextM).text }),
      danger: true,
    };
    if (!shutsOut || (await askYesNo(question))) void setup.setRadius(nextM);
  }

  async function suggest() {
    const suggestedM = await presentSheet<number>((close) => <SuggestRadiusSheet onUse={close} />);
    if (suggestedM) await resize(suggestedM);
  }

  async function move() {
    if (!circle || !boat) return;
    const anchor = await presentSheet<Position>((close) => (
      <MoveAnchorSheet circle={circle} boat={boat} onMove={close} />
    ));
    if (anchor) await setup.moveAnchor(anchor);
  }

  return (
    <Card>
      <RadiusSlider radiusM={radiusM} onChange={resize} />
      <MenuRow
        icon="straighten"
        label={t('anchor.radius.suggest')}
        hint={t('anchor.radius.suggestHint')}
        onPress={suggest}
      />
      {boat && <MenuRow icon="open-with" label={t('anchor.move.title')} hint={t('anchor.move.hint')} onPress={move} />}
    </Card>
  );
}
