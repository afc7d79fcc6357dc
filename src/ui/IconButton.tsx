import { StyleSheet } from 'react-native';

import type { ColourName } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => unknown; color?: ColourName; disabled?: boolean };

export function IconButton({ icon, label, onPress, color = 'accent', disabled }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
