import type { Fix } from '../geo/position';
import { SECOND_MS } from '../time/spans';
import type { AnchorWatch } from './watch';

/** The network corrects a phone's clock by less than this, and waiting that out is harmless. */
const TOLERATED_MS = 5 * SECOND_MS;

/**
 * Moves the watch's times along with a clock that was set back. Otherwise every new fix would look stale, and the
 * two minutes without a fix would not begin to run, until the clock had caught up.
 */
export function followClock(watch: AnchorWatch, now: number): AnchorWatch {
  const backMs = watch.decidedAt - now;
  if (backMs <= TOLERATED_MS) return { ...watch, decidedAt: Math.max(watch.decidedAt, now) };

  const { latest, trusted, leap, run, streak } = watch.evidence;
  const moveFix = (fix: Fix | null) => fix && { ...fix, at: fix.at - backMs };
  const moveAlarm = (alarm: AnchorWatch['alarms']['drag']) =>
    alarm && { ...alarm, dismissedAt: alarm.dismissedAt && alarm.dismissedAt - backMs };
  return {
    ...watch,
    decidedAt: now,
    startedAt: watch.startedAt - backMs,
    seenAt: watch.seenAt - backMs,
    evidence: {
      streak,
      latest: moveFix(latest),
      trusted: moveFix(trusted),
      leap: leap && { ...leap, at: leap.at - backMs },
      run: run && { from: run.from - backMs, to: run.to - backMs },
    },
    alarms: { ...watch.alarms, drag: moveAlarm(watch.alarms.drag), gpsLost: moveAlarm(watch.alarms.gpsLost) },
  };
}
