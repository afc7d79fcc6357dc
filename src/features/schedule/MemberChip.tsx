import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';

import { corner, space } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Touchable } from '../../ui/Touchable';
import { Txt } from '../../ui/Txt';

type Props = Omit<PressableProps, 'style'> & { label: string; lead: ReactNode; chosen?: boolean };

export function MemberChip({ label, lead, chosen, ...rest }: Props) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors[chosen ? 'accent' : 'card'],
    borderColor: colors[chosen ? 'accent' : 'outline'],
  };
  return (
    <Touchable style={[styles.chip, look]} {...rest}>
      {lead}
      <Txt face="strong" color={chosen ? 'onAccent' : 'text'}>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
  },
});
