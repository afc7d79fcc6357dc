import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';

const EDGES = ['top', 'left', 'right'] as const;

/** Keeps everything clear of the status bar and the keyboard. Pages and sheets mind the home bar themselves. */
export function Frame({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.page }]}>
      <SafeAreaView edges={EDGES} style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
