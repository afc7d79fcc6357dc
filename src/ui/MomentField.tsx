import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { momentText } from '../i18n/timeWords';
import { useTheme } from '../theme/theme';
import { inputBox } from './inputLook';
import { Labelled } from './Labelled';
import type { MomentFieldProps } from './momentFieldProps';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

export function MomentField({ value, timeZone, onChange, ...frame }: MomentFieldProps) {
  const { name, colors } = useTheme();

  // Android has no combined picker, so the date leads on to the time.
  function askOnAndroid() {
    const ask = (mode: 'date' | 'time', from: Date, then: (picked: Date) => void) =>
      DateTimePickerAndroid.open({
        mode,
        value: from,
        timeZoneName: timeZone,
        is24Hour: true,
        onValueChange: (_, picked) => then(picked),
      });
    ask('date', new Date(value), (day) => ask('time', day, (moment) => onChange(moment.getTime())));
  }

  return (
    <Labelled {...frame}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          mode="datetime"
          display="compact"
          value={new Date(value)}
          timeZoneName={timeZone}
          onValueChange={(_, picked) => onChange(picked.getTime())}
          accessibilityLabel={frame.label}
          accentColor={colors.accent}
          themeVariant={name === 'light' ? 'light' : 'dark'}
          style={styles.picker}
        />
      ) : (
        <Touchable accessibilityHint={frame.label} onPress={askOnAndroid} style={inputBox(colors, !!frame.error)}>
          <Txt face="input">{momentText(value, timeZone)}</Txt>
        </Touchable>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
