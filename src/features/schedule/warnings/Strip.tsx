import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space } from '../../../theme/metrics';
import { tones } from '../../../theme/palettes';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { Touchable } from '../../../ui/Touchable';
import { Txt } from '../../../ui/Txt';

type Props = { loud?: boolean; title: string; detail: string; onPress: () => unknown; action?: ReactNode };

/** A warning in one row, which leaves the screen to the watches. */
export function Strip({ loud, title, detail, onPress, action }: Props) {
  const { ink, fill } = tones[loud ? 'danger' : 'caution'];
  return (
    <Card edge={ink} fill={fill} style={styles.strip} testID="warning-strip">
      <Touchable onPress={onPress} style={styles.words}>
        <Icon name={loud ? 'error' : 'warning'} color={ink} size={22} />
        <Column gap="none" grow>
          <Txt face="bar" color={ink}>
            {title}
          </Txt>
          {detail ? <Txt face="barCaption">{detail}</Txt> : null}
        </Column>
        {!action && <Icon name="chevron-right" color={ink} />}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs, borderRadius: corner.control },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
});
