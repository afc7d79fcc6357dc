import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { tones, type Tone } from '../theme/palettes';
import { Card } from './Card';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';

type Props = { tone: Tone; icon: IconName; label: string; hint?: string; onPress: () => unknown };

/** A status in one row, which leads to the screen that tells the rest. */
export function Notice({ tone, ...row }: Props) {
  const { ink, fill } = tones[tone];
  return (
    <Card edge={ink} fill={fill} style={styles.notice}>
      <MenuRow color={ink} {...row} />
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: space.xs, paddingHorizontal: space.md } });
