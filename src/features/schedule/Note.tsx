import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../theme/textMetrics';
import { Caption } from '../../ui/Caption';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Layout';

/** A quiet line with a small icon. */
export function Note({ icon, text }: { icon: IconName; text: string }) {
  const textScale = useTextScale();
  return (
    <Row gap="xs" style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color="quiet" size={14 * textScale} />
      </View>
      <Caption>{text}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, icon: { paddingTop: 2 } });
