import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../theme/metrics';

type Props = ViewProps & { gap?: keyof typeof space | 'none'; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <View style={[styles.row, gaps[gap], grow && styles.grow, wrap && styles.wrap, style]} {...rest} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
