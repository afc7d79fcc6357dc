import { StyleSheet } from 'react-native';

import { corner, space } from '../theme/metrics';
import { tones, type Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Txt } from './Txt';

export function Pill({ label, tone = 'quiet', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { colors } = useTheme();
  const { ink, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[fill], borderColor: colors[ink] }]}>
      {icon && <Icon name={icon} color={ink} size={14} />}
      <Txt face="badge" color={ink}>
        {label}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: corner.pill,
    borderWidth: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    maxWidth: '100%',
  },
});
