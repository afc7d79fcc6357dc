import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../theme/metrics';

type Props = ViewProps & { gap?: keyof typeof space | 'none'; grow?: boolean };

const gapOf = (gap: NonNullable<Props['gap']>) => ({ gap: gap === 'none' ? 0 : space[gap] });

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[gapOf(gap), grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <View style={[styles.row, gapOf(gap), grow && styles.grow, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
