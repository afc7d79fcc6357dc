import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY, TOUCH_DP } from '../theme/metrics';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ style, disabled, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_DP, minWidth: TOUCH_DP },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
