import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { isOutside } from '../../lib/anchor/evidence';
import { clampRadius, RADIUS_M } from '../../lib/anchor/radius';
import type { Position } from '../../lib/geo/position';
import { TOUCH_DP } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { askYesNo } from '../../ui/ask';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { presentSheet } from '../../ui/sheets';
import { Txt } from '../../ui/Txt';
import { MoveAnchorSheet } from './MoveAnchorSheet';
import { SuggestRadiusSheet } from './SuggestRadiusSheet';
import { useAnchorage, useLength, useWatch } from './useAnchorage';

export function CircleCard() {
  const { setup } = useApp().anchor;
  const { colors } = useTheme();
  const length = useLength();
  const watch = useWatch();
  const { circle, boat } = useAnchorage() ?? {};
  const rememberedM = useStore(setup.gear.state, (gear) => gear.radiusM);
  const radiusM = circle?.radiusM ?? rememberedM;
  // The watch gets the radius only when the thumb is let go, so that sliding past a small one cannot alarm.
  const [slidingM, setSlidingM] = useState<number | null>(null);
  const shownM = slidingM ?? radiusM;

  async function resize(wantedM: number) {
    const nextM = clampRadius(wantedM);
    const shutsOut = watch && boat && !isOutside(watch, boat) && isOutside({ ...watch, radiusM: nextM }, boat);
    const question = {
      title: t('anchor.move.outside'),
      yes: t('anchor.radius.use', { radius: length(nextM).text }),
      danger: true,
    };
    if (!shutsOut || (await askYesNo(question))) void setup.setRadius(nextM);
    setSlidingM(null);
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
      <Column gap="none">
        <Row>
          <IconButton
            icon="remove-circle-outline"
            label={t('anchor.radius.smaller')}
            disabled={radiusM <= RADIUS_M.least}
            onPress={() => resize(radiusM - RADIUS_M.step)}
          />
          <Column gap="none" grow>
            <Txt face="overline" color="quiet" center>
              {t('anchor.radius.label')}
            </Txt>
            <Txt face="readout" center testID="anchor-radius">
              {length(shownM).text}
            </Txt>
          </Column>
          <IconButton
            icon="add-circle-outline"
            label={t('anchor.radius.larger')}
            disabled={radiusM >= RADIUS_M.most}
            onPress={() => resize(radiusM + RADIUS_M.step)}
          />
        </Row>
        <Slider
          aria-label={t('anchor.radius.label')}
          aria-valuetext={length(shownM).text}
          minimumValue={RADIUS_M.least}
          maximumValue={RADIUS_M.most}
          step={RADIUS_M.step}
          value={shownM}
          onValueChange={setSlidingM}
          onSlidingComplete={resize}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </Column>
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

const styles = StyleSheet.create({ slider: { height: TOUCH_DP } });
