import { StyleSheet, View } from 'react-native';

import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n/translate';
import { scaleOf } from '../../lib/map/scale';
import type { MapView } from '../../lib/map/view';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Txt } from '../../ui/Txt';

export function ScaleBar({ view }: { view: MapView }) {
  const { colors } = useTheme();
  const { amount, unit, widthPoints } = scaleOf(view, usePreference('lengthUnit'));
  return (
    <View aria-hidden style={styles.scale}>
      <Txt face="tiny">{`${amount}\u00a0${unit === 'nm' ? t('common.nm') : unit}`}</Txt>
      <View style={[styles.bar, { width: widthPoints, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.sm, bottom: space.sm, pointerEvents: 'none' },
  bar: { height: space.xs, borderWidth: 1, borderTopWidth: 0 },
});
