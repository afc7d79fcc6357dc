import { StyleSheet, View } from 'react-native';

import { corner, space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Caption } from './Caption';
import { Column, Row } from './Layout';
import { Pill } from './Pill';
import { Touchable } from './Touchable';
import { Txt } from './Txt';
import { useIsCramped } from './useIsCramped';

type Props = { label: string; hint?: string; badge?: string; value: boolean; onChange: (value: boolean) => unknown };

// The switch is drawn here because the platform's own stays white in the red theme.
export function SwitchRow({ label, hint, badge, value, onChange }: Props) {
  const { colors } = useTheme();
  const cramped = useIsCramped();
  const track = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.page, borderColor: colors.quiet };
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.target}>
      <Row gap="md">
        <Column gap="none" grow>
          <Row wrap>
            <Txt face="strong">{label}</Txt>
            {badge ? <Pill label={badge} tone="info" icon="lock" /> : null}
          </Row>
          {!cramped && <Caption>{hint}</Caption>}
        </Column>
        <View style={[styles.track, track, value && styles.on]}>
          <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.quiet }]} />
        </View>
      </Row>
      {cramped && <Caption>{hint}</Caption>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: space.xs },
  track: { width: 48, padding: 3, borderRadius: corner.pill, borderWidth: 1 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: corner.pill },
});
