import { StyleSheet, Text, View } from 'react-native';

import { corner } from '../theme/metrics';
import { useTheme } from '../theme/theme';

type Props = { member: { name: string; emoji: string }; size?: number };

/** Emoji keep their own colours, so the red theme shows an initial instead. */
export function Avatar({ member, size = 32 }: Props) {
  const { name, colors } = useTheme();
  const [initial = ''] = member.name;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: colors.accentFill }]}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.58, color: colors.text }}>
        {name === 'red' ? (/\p{L}|\d/u.test(initial) ? initial.toUpperCase() : '•') : member.emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.pill, alignItems: 'center', justifyContent: 'center' },
});
