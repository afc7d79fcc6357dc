import { useDeferredValue, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '../i18n/translate';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** Answers the tap that opened something with a spinner or the `cover`, and then draws the children in slices. */
export function Deferred({ cover, children }: { cover?: ReactNode; children: ReactNode }) {
  const { colors } = useTheme();
  if (useDeferredValue(true, false)) return children;
  return cover ?? <ActivityIndicator aria-label={t('common.loading')} color={colors.quiet} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
