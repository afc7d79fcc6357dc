import { SECOND_MS } from '../time/spans';
import { showsDrag } from './evidence';
import type { AnchorWatch } from './watch';

export type Standing = 'dragging' | 'lost' | 'waiting' | 'doubtful' | 'holding';

/** A fix is due every few seconds, so after this long the screen stops saying that all is well. */
export const STALE_AFTER_MS = 30 * SECOND_MS;

/** How things stand, for the screen. An alarm that has been dismissed still shows here. */
export function standingOf({ alarms, evidence, seenAt, restarted }: AnchorWatch, now: number): Standing {
  if (alarms.gpsLost?.dismissedAt) return 'lost';
  if (alarms.drag && showsDrag(evidence)) return 'dragging';
  if (restarted || evidence.latest === null || now - seenAt > STALE_AFTER_MS) return 'waiting';
  return evidence.leap || evidence.streak > 0 ? 'doubtful' : 'holding';
}
