import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AnchorAlarmLayer } from '../features/anchor/AnchorAlarmLayer';
import { PlanningNote } from '../features/status/PlanningNote';
import { StorageStrip } from '../features/status/StorageStrip';
import { AppScope } from '../hooks/useApp';
import { RootStack } from '../navigation/RootStack';
import type { App } from '../store/app';
import { CrashBoundary } from './CrashBoundary';
import { Frame } from './Frame';
import { Themed } from './Themed';
import { Toasts } from './Toasts';
import { useStartUp } from './useStartUp';

export function Root({ app }: { app: App }) {
  const ready = useStartUp(app);
  return (
    <AppScope value={app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Made anew once the settings are read, so that no screen is ever drawn in the default theme first. */}
        <Themed key={String(ready)}>
          {/* The alarm is outside the boundary, so that it still shows when a screen has crashed. */}
          {ready && (
            <AnchorAlarmLayer>
              <Frame>
                <CrashBoundary>
                  <StorageStrip />
                  <RootStack />
                  <PlanningNote />
                </CrashBoundary>
              </Frame>
              <Toasts />
            </AnchorAlarmLayer>
          )}
        </Themed>
      </SafeAreaProvider>
    </AppScope>
  );
}
