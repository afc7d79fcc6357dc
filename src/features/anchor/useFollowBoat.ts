import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { SECOND_MS } from '../../lib/time/spans';

const PAUSE_MS = 2 * SECOND_MS;

/** Keeps the boat moving on the radar between dropping the anchor and starting the watch. */
export function useFollowBoat(wanted: boolean): void {
  const { anchor, lifecycle, services } = useApp();
  const inFront = useStore(lifecycle.state, (state) => state.inFront);
  useEffect(() => {
    if (!wanted || !inFront) return;
    let following = true;
    async function follow() {
      if (!following) return;
      await anchor.setup.sight(PAUSE_MS * 5);
      services.clock.after(PAUSE_MS, () => lifecycle.spawn(follow()));
    }
    lifecycle.spawn(follow());
    return () => void (following = false);
  }, [anchor, inFront, lifecycle, services, wanted]);
}
