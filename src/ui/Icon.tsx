import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';

import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export const iconFont = MaterialIcons.font;

export function Icon({ name, color = 'text', size = 24 }: { name: IconName; color?: ColourName; size?: number }) {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
