import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, space } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';
import { useIsCramped } from './useIsCramped';

const looks = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  secondary: { fill: 'card', edge: 'outline', ink: 'text' },
  danger: { fill: 'dangerFill', edge: 'danger', ink: 'danger' },
} as const satisfies Record<string, Record<string, ColourName>>;

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending the button shows progress and ignores further taps. */
  onPress: () => unknown;
  look?: keyof typeof looks;
  icon?: IconName;
  disabled?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
};

export function Button({ label, onPress, look = 'primary', icon, disabled, grow }: ButtonProps) {
  const { colors } = useTheme();
  const cramped = useIsCramped();
  const [busy, setBusy] = useState(false);
  const { fill, edge, ink } = looks[look];

  function press() {
    if (busy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setBusy(true);
    void result.finally(() => setBusy(false));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[
        styles.button,
        grow && styles.grow,
        cramped && styles.slim,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && !cramped && <Icon name={icon} color={ink} size={20} />
      )}
      <Txt face="button" color={ink} center>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  slim: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
});
