import { useFonts } from 'expo-font';
import { useDeferredValue, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { SECOND_MS } from '../lib/time/spans';
import type { App } from '../store/app';
import { fontFiles } from '../theme/typeface';
import { iconFont } from '../ui/Icon';

const LONGEST_WAIT_MS = 8 * SECOND_MS;
const fonts = { ...fontFiles, ...iconFont };

/** Tells the stores when the app comes and goes. True once there is something to show, or waiting has no point. */
export function useStartUp({ anchor, lifecycle, services }: App): boolean {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const loaded = useStore(lifecycle.state, (state) => state.loaded);
  const atAnchor = useStore(anchor.state, ({ watch }) => watch !== null);
  const [overdue, setOverdue] = useState(false);
  const ready = (fontsLoaded || !!fontError) && (loaded || overdue);
  // Opening reads a long voyage whole and renews the alerts, so it follows the first screen. An anchor watch never waits.
  const mayOpen = useDeferredValue(ready, false) || overdue || atAnchor;

  useEffect(() => {
    if (ready) return;
    lifecycle.spawn(lifecycle.ready());
    return services.clock.after(LONGEST_WAIT_MS, () => setOverdue(true));
  }, [lifecycle, services, ready]);

  useEffect(() => {
    if (!mayOpen) return;
    // "inactive" is a system dialog over the app, and iOS mounts the screens for a background launch too.
    function follow(status: string | null | undefined) {
      if (status === 'active') lifecycle.spawn(lifecycle.open());
      else if (status === 'background') lifecycle.spawn(lifecycle.close());
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [lifecycle, mayOpen]);

  return ready;
}
