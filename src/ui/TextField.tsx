import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_DP } from '../theme/metrics';
import { useTextScale } from '../theme/textMetrics';
import { useTheme } from '../theme/theme';
import { faces } from '../theme/typeface';
import { inputBox } from './inputLook';
import { Labelled, type LabelProps } from './Labelled';

export function TextField({ label, hint, error, ...input }: LabelProps & Omit<TextInputProps, 'style'>) {
  const { name, colors } = useTheme();
  const textScale = useTextScale();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={faces.input.maxScale}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.accent}
        keyboardAppearance={name === 'light' ? 'light' : 'dark'}
        style={[
          faces.input.style,
          inputBox(colors, !!error),
          { color: colors.text, outlineColor: colors.accent },
          input.multiline && [styles.tall, { minHeight: TOUCH_DP * (1 + textScale) }],
        ]}
        {...input}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ tall: { verticalAlign: 'top' } });
