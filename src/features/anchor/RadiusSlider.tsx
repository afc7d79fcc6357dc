import Slider from '@react-native-community/slider';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { RADIUS_M } from '../../lib/anchor/radius';
import { SECOND_MS } from '../../lib/time/spans';
import { TOUCH_DP } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { useLength } from './useAnchorage';

/** Hands the radius over when the thumb is let go, so that sliding past a small one cannot set off the alarm. */
export function RadiusSlider({ radiusM, onChange }: { radiusM: number; onChange: (radiusM: number) => unknown }) {
  const { clock } = useApp().services;
  const { colors } = useTheme();
  const length = useLength();
  const [slidingM, setSlidingM] = useState<number | null>(null);
  const shownM = slidingM ?? radiusM;

  function settle(metres: number) {
    setSlidingM(null);
    if (metres !== radiusM) onChange(metres);
  }

  // A screen reader, or a scroll that takes the touch away, never lets go. The figure must not stay unapplied.
  const settleAtRest = useEffectEvent(settle);
  useEffect(
    () => (slidingM === null ? undefined : clock.after(2 * SECOND_MS, () => settleAtRest(slidingM))),
    [clock, slidingM],
  );

  return (
    <Column gap="none">
      <Row>
        <IconButton
          icon="remove-circle-outline"
          label={t('anchor.radius.smaller')}
          disabled={radiusM <= RADIUS_M.least}
          onPress={() => settle(shownM - RADIUS_M.step)}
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
          onPress={() => settle(shownM + RADIUS_M.step)}
        />
      </Row>
      <Slider
        aria-label={t('anchor.radius.label')}
        aria-valuemin={RADIUS_M.least}
        aria-valuemax={RADIUS_M.most}
        aria-valuenow={shownM}
        aria-valuetext={length(shownM).text}
        minimumValue={RADIUS_M.least}
        maximumValue={RADIUS_M.most}
        step={RADIUS_M.step}
        value={shownM}
        onValueChange={(metres) => metres !== shownM && setSlidingM(metres)}
        onSlidingComplete={settle}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_DP } });
