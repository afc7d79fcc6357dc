import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '../i18n/translate';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Column } from './Layout';
import { Txt } from './Txt';

export function Waiting({ text = t('common.loading') }: { text?: string }) {
  const { colors } = useTheme();
  return (
    <Column role="status" style={styles.waiting}>
      <ActivityIndicator color={colors.accent} size="large" aria-hidden />
      <Txt color="quiet" center>
        {text}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({ waiting: { flexGrow: 1, justifyContent: 'center', padding: space.xl } });
