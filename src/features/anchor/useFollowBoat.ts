import { useCallback } from 'react';

import { useApp } from '../../hooks/useApp';
import { useWhileInView } from '../../hooks/useWhileInView';
import { SECOND_MS } from '../../lib/time/spans';

const PAUSE_MS = 2 * SECOND_MS;

/** Keeps the boat moving on the radar between dropping the anchor and starting the watch. */
export function useFollowBoat(wanted: boolean): void {
  const { anchor, lifecycle, services } = useApp();
  useWhileInView(
    useCallback(() => {
      if (!wanted) return;
      let following = true;
      async function follow() {
        if (!following) return;
        await anchor.setup.sight(PAUSE_MS * 5);
        services.clock.after(PAUSE_MS, () => lifecycle.spawn(follow()));
      }
      lifecycle.spawn(follow());
      return () => void (following = false);
    }, [anchor, lifecycle, services, wanted]),
  );
}
