import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { pointText } from '../../i18n/weatherWords';
import { useTheme } from '../../theme/theme';
import { Txt } from '../../ui/Txt';

const SIZE_DP = 144;
const TICKS = Array.from({ length: 16 }, (_, point) => point * 22.5).filter((deg) => deg % 90 !== 0);
/** Drawn for a north wind: it flies south. */
const ARROW = 'M-4-40h8v48h12L0 42-16 8h12z';

/** The arrow flies with the wind. The words beside the compass say the same, so a screen reader skips it. */
export function WindCompass({ dirDeg }: { dirDeg: number | null }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={SIZE_DP} height={SIZE_DP} viewBox="-72 -72 144 144">
        <Circle r={71} fill={colors.page} stroke={colors.outline} strokeWidth={2} />
        {TICKS.map((deg) => (
          <Line key={deg} y1={-66} y2={deg % 45 ? -62 : -57} stroke={colors.quiet} transform={`rotate(${deg})`} />
        ))}
        {dirDeg !== null && (
          <G transform={`rotate(${dirDeg})`}>
            <Path testID="wind-arrow" d={ARROW} fill={colors.accent} />
          </G>
        )}
      </Svg>
      {([0, 90, 180, 270] as const).map((deg) => (
        <View key={deg} style={[StyleSheet.absoluteFill, styles.point, styles[deg]]}>
          <Txt face="tiny">{pointText(deg)}</Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE_DP, height: SIZE_DP },
  point: { alignItems: 'center', justifyContent: 'center', paddingVertical: 5, paddingHorizontal: 8 },
  0: { justifyContent: 'flex-start' },
  90: { alignItems: 'flex-end' },
  180: { justifyContent: 'flex-end' },
  270: { alignItems: 'flex-start' },
});
