import { useDeferredValue, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '../i18n/translate';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** Lets the tap that opened something be answered first. The children are then drawn in slices, behind a spinner. */
export function Deferred({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  if (useDeferredValue(true, false)) return children;
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.quiet} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
