import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { corner } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { Txt } from '../../ui/Txt';

type Props = {
  caption: string;
  label: string;
  icons: [on: IconName, off: IconName];
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => Promise<unknown>;
};

export function DutyToggle({ caption, label, icons: [on, off], value: stored, disabled, onChange }: Props) {
  const { colors } = useTheme();
  // Planning takes a while and the voyage is drawn after it. Until then the toggle shows what was asked for.
  const [asked, setAsked] = useState<{ value: boolean }>();
  const [answered, setAnswered] = useState(asked);
  const value = useDeferredValue(answered) !== asked && asked ? asked.value : stored;

  function flip() {
    const wish = { value: !value };
    setAsked(wish);
    void onChange(wish.value).finally(() => setAnswered(wish));
  }

  const ink = value ? 'accent' : 'quiet';
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={flip}
      style={[styles.toggle, value && { backgroundColor: colors.accentFill }]}
    >
      <Icon name={value ? on : off} color={ink} size={22} />
      <Txt face="tiny" color={ink}>
        {caption}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, borderRadius: corner.control },
});
