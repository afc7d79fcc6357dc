import { StyleSheet, View } from 'react-native';

import { corner } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/theme';

/** Shares of a whole, 0 to 1, end to end. It is a picture: the figures stand beside it. */
export function Bar({ parts }: { parts: { share: number; color: ColourName }[] }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.outline }]}>
      {parts.map(({ share, color }) => (
        <View
          key={color}
          style={{ width: `${Math.min(1, Math.max(0, share)) * 100}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: corner.pill, overflow: 'hidden' },
});
