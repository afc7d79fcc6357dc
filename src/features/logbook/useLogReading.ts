import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';

/**
 * Reads from the log while its screen is in view, and again after each change. `read` must be memoised.
 * The value is undefined at first, and null if storage failed. The old one stays until the next is there.
 */
export function useLogReading<Value>(read: () => Promise<Value | null>) {
  const { logbook, lifecycle } = useApp();
  const inFront = useStore(lifecycle.state, (state) => state.inFront);
  const inView = useIsFocused() && inFront;
  const revision = useStore(logbook.state, (state) => (inView ? state.revision : null));
  const [attempt, setAttempt] = useState(0);
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    if (revision === null) return;
    let wanted = true;
    lifecycle.spawn(read().then((found) => wanted && setValue(found)));
    return () => void (wanted = false);
  }, [lifecycle, read, revision, attempt]);

  return { value, retry: () => setAttempt(attempt + 1) };
}
