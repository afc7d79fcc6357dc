import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** Keeps the screen on while this screen is the one shown. A browser may refuse, and then the screen sleeps as usual. */
export function useScreenAwake(wanted = true): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!wanted) return;
      const active = activateKeepAwakeAsync(tag);
      active.catch(() => undefined);
      return () => void active.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    }, [wanted, tag]),
  );
}
