import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColourName;
  disabled?: boolean;
  busy?: boolean;
};

export function IconButton({ icon, label, onPress, color = 'accent', disabled, busy }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      holds
      aria-label={label}
      onPress={() => onPress()}
      aria-busy={busy}
      disabled={disabled || busy}
      style={styles.button}
    >
      {busy ? <ActivityIndicator color={colors[color]} aria-hidden /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
