import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { SECOND_MS } from '../lib/time/spans';
import type { App } from '../store/app';
import { fontFiles } from '../theme/typeface';
import { iconFont } from '../ui/Icon';

const LONGEST_WAIT_MS = 8 * SECOND_MS;
const fonts = { ...fontFiles, ...iconFont };

/** Tells the stores when the app comes and goes. True once there is something to show, or waiting has no point. */
export function useStartUp({ lifecycle, services }: App): boolean {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const loaded = useStore(lifecycle.state, (state) => state.loaded);
  const [overdue, setOverdue] = useState(false);

  useEffect(() => {
    // "inactive" is a system dialog over the app, and iOS mounts the screens for a background launch too.
    function follow(status: string | null | undefined) {
      if (status === 'active') lifecycle.spawn(lifecycle.open());
      else lifecycle.spawn(status === 'background' ? lifecycle.close() : lifecycle.ready());
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    const cancelWait = services.clock.after(LONGEST_WAIT_MS, () => setOverdue(!lifecycle.state.getState().loaded));
    return () => {
      subscription.remove();
      cancelWait();
    };
  }, [lifecycle, services]);

  return (fontsLoaded || !!fontError) && (loaded || overdue);
}
