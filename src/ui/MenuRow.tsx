import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import type { ColourName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Pill } from './Pill';
import { Touchable } from './Touchable';
import { Txt } from './Txt';
import { useIsCramped } from './useIsCramped';

type Props = {
  label: string;
  hint?: string;
  icon?: IconName;
  /** Stands in the icon's place. */
  lead?: ReactNode;
  badge?: string;
  color?: ColourName;
  busy?: boolean;
  onPress: () => unknown;
};

export function MenuRow({ label, hint, icon, lead, badge, color, busy, onPress }: Props) {
  const { colors } = useTheme();
  const cramped = useIsCramped();
  const pill = badge ? <Pill label={badge} tone="info" /> : null;
  return (
    <Touchable aria-busy={busy} onPress={() => busy || onPress()} style={styles.row}>
      {!cramped && (icon ? <Icon name={icon} color={color ?? 'accent'} /> : lead)}
      <Column gap="none" grow>
        <Txt face="strong" color={color}>
          {label}
        </Txt>
        <Caption>{hint}</Caption>
        {cramped && pill && <Row>{pill}</Row>}
      </Column>
      {!cramped && pill}
      {busy ? <ActivityIndicator color={colors.quiet} aria-hidden /> : <Icon name="chevron-right" color="quiet" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
