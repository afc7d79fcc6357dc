import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { soundingAlarms } from '../../lib/anchor/watch';
import { Covered } from '../../ui/sheets';
import { AlarmScreen } from './AlarmScreen';

/** Wraps the whole app. It is drawn in the tree, since iOS cannot present a modal beside an open one. */
export function AnchorAlarmLayer({ children }: { children: ReactNode }) {
  const { anchor } = useApp();
  const real = useStore(anchor.state, ({ watch, broken }) => (broken ? 'broken' : watch && soundingAlarms(watch)[0]));
  const testing = useStore(anchor.test.state, ({ sounding }) => sounding);
  const cause = real ?? (testing ? 'test' : null);
  return (
    <View style={styles.fill}>
      <Covered when={cause !== null}>{children}</Covered>
      {cause && <AlarmScreen cause={cause} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
