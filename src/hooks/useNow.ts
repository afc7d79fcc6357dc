import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS } from '../lib/time/spans';
import { useApp } from './useApp';

/**
 * The time, read again at each full step while the app is in front, and whenever `subject` changes: pass the data that
 * the time is compared with. Keep short steps in small components, since each one redraws.
 */
export function useNow(stepMs = MINUTE_MS, subject?: unknown): number {
  const { services, lifecycle } = useApp();
  const { clock } = services;
  const inFront = useStore(lifecycle.state, (state) => state.inFront);
  const [reading, setReading] = useState(() => ({ now: clock.now(), subject, inFront }));
  if (reading.subject !== subject || reading.inFront !== inFront) setReading({ now: clock.now(), subject, inFront });

  useEffect(() => {
    if (!inFront) return;
    const dueAt = (Math.floor(reading.now / stepMs) + 1) * stepMs;
    const delay = Math.min(stepMs, Math.max(0, dueAt - clock.now()));
    return clock.after(delay, () => setReading((last) => ({ ...last, now: clock.now() })));
  }, [clock, inFront, reading, stepMs]);

  return reading.now;
}
