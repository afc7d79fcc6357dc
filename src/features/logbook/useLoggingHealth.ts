import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { usePreference } from '../../hooks/usePreference';
import { useVoyage } from '../../hooks/useVoyage';
import { loggingHealth } from '../../lib/log/health';
import { MINUTE_MS } from '../../lib/time/spans';

/** How logging stands, or null until the permissions are known. `atFault`: positions are being lost unasked. */
export function useLoggingHealth() {
  const { tracking, services } = useApp();
  const { voyage } = useVoyage();
  const { access, task, lastFix } = useStore(tracking.state);
  const backgroundTracking = usePreference('backgroundTracking');
  const now = useNow(MINUTE_MS, lastFix);
  if (!access) return null;

  const { worksLocked } = services.locator;
  const silentMs = now - Math.max(lastFix?.at ?? 0, voyage.startedAt ?? 0);
  const health = loggingHealth({ access, backgroundTracking, taskFailed: task === 'failed', worksLocked, silentMs });
  const atFault = !['working', 'browser', 'whileInUse', 'foregroundOnly'].includes(health);
  return { health, atFault, access, lastFix, now } as const;
}
