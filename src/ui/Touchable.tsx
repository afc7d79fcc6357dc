import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, TOUCH_DP } from '../theme/metrics';
import { afterPaint } from './afterPaint';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** For a result that is slow to draw, such as another page: the pressed look is drawn first, and held until then. */
  holds?: boolean;
};

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ style, disabled, holds, onPress, ...rest }: Props) {
  const [held, setHeld] = useState(false);

  async function holdAndPress(event: GestureResponderEvent) {
    setHeld(true);
    await afterPaint();
    setHeld(false);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={holds ? holdAndPress : onPress}
      style={({ pressed }) => [styles.target, style, (pressed || held) && styles.pressed, disabled && styles.disabled]}
      {...rest}
      aria-busy={held || rest['aria-busy']}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_DP, minWidth: TOUCH_DP },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
