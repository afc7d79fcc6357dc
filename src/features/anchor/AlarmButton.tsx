import { StyleSheet } from 'react-native';

import { corner, space } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Touchable } from '../../ui/Touchable';
import { Txt } from '../../ui/Txt';

type Props = { label: string; onPress: () => unknown; main?: boolean; disabled?: boolean };

/** A button on the red. The main one is large enough to hit half asleep. */
export function AlarmButton({ label, onPress, main, disabled }: Props) {
  const { colors } = useTheme();
  const look = { borderColor: colors.onAlarm, backgroundColor: main ? colors.onAlarm : colors.alarm };
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={[styles.button, main && styles.main, look]}>
      <Txt face={main ? 'sheetTitle' : 'button'} color={main ? 'alarm' : 'onAlarm'} center>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', padding: space.sm, borderRadius: corner.card, borderWidth: 1 },
  main: { minHeight: 84 },
});
