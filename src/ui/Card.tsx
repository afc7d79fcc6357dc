import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  edge?: ColourName;
  fill?: ColourName;
  /** A card that can be pressed must hold no other button. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ edge = 'outline', fill = 'card', onPress, style, ...rest }: Props) {
  const { colors } = useTheme();
  const look = [styles.card, { backgroundColor: colors[fill], borderColor: colors[edge] }, style];
  return onPress ? <Touchable onPress={() => onPress()} style={look} {...rest} /> : <View style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, borderWidth: 1, padding: space.lg, gap: space.md },
});
