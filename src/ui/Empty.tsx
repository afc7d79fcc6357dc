import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Txt } from './Txt';

type Props = { icon: IconName; title: string; text: string; action?: ButtonProps };

export function Empty({ icon, title, text, action }: Props) {
  return (
    <Column style={styles.empty}>
      <Icon name={icon} color="accent" size={56} />
      <Txt face="heading" center>
        {title}
      </Txt>
      <Txt color="quiet" center>
        {text}
      </Txt>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', alignSelf: 'center', width: '100%', maxWidth: 420, paddingVertical: space.xxl },
});
