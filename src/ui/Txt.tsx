import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { faces, type FaceName } from '../theme/typeface';

type Props = TextProps & { face?: FaceName; color?: ColourName; center?: boolean };

export function Txt({ face = 'body', color = 'text', center, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={faces[face].maxScale}
      style={[faces[face].style, styles.text, { color: colors[color] }, center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});
