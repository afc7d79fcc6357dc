import { type Fix, metresBetween } from '../geo/position';
import { MINUTE_MS } from '../time/spans';
import { isOutside, showsDrag, showsHolding, weigh } from './evidence';
import { followClock } from './rewind';
import { isUsable } from './usable';
import type { AlarmKind, AnchorWatch, Circle } from './watch';

export const LOST_AFTER_MS = 2 * MINUTE_MS;
const QUIET_MS = 2 * MINUTE_MS;
export const LOW_BATTERY_PERCENT = 15;
const LAST_BATTERY_PERCENT = 5;

export type WatchEvent =
  | { type: 'tick' }
  | { type: 'fix'; fix: Fix }
  | { type: 'battery'; percent: number; charging: boolean }
  | { type: 'dismiss'; kind: AlarmKind }
  | { type: 'acknowledgeBlind' }
  | { type: 'reshape'; circle: Circle };

/** The whole decision, for the foreground and the background alike. What should sound is in the watch it returns. */
export function decide(before: AnchorWatch, event: WatchEvent, now: number): AnchorWatch {
  // The loss is judged first: a fix that comes after the deadline does not unsay the notification that has sounded.
  const watch = noticeLoss(followClock(before, now), now);
  return noticeDrag(apply(watch, event, now), now);
}

/** When the GPS-lost alarm sounds unless a fix comes first. */
export function lostAt({ seenAt, alarms }: AnchorWatch): number {
  return Math.max(seenAt, alarms.gpsLost?.dismissedAt ?? seenAt) + LOST_AFTER_MS;
}

/** When a dismissed drag alarm may sound again. */
export function quietUntil({ alarms }: AnchorWatch): number | null {
  const dismissedAt = alarms.drag?.dismissedAt;
  return dismissedAt ? dismissedAt + QUIET_MS : null;
}

function apply(watch: AnchorWatch, event: WatchEvent, now: number): AnchorWatch {
  switch (event.type) {
    case 'tick':
      return watch;
    case 'fix':
      return takeFix(watch, event.fix, now);
    case 'battery':
      return takeBattery(watch, event.percent, event.charging, now);
    case 'dismiss':
      return dismiss(watch, event.kind, now);
    case 'acknowledgeBlind':
      return { ...watch, blind: null };
    case 'reshape':
      return reshape(watch, event.circle);
  }
}

function withAlarm(watch: AnchorWatch, kind: AlarmKind, alarm: AnchorWatch['alarms'][AlarmKind]): AnchorWatch {
  return { ...watch, alarms: { ...watch.alarms, [kind]: alarm } };
}

function sound(watch: AnchorWatch, kind: AlarmKind, at: number): AnchorWatch {
  return withAlarm(watch, kind, { since: watch.alarms[kind]?.since ?? at, dismissedAt: null });
}

/** An alarm that nobody has dismissed keeps sounding, even when its cause has gone. */
function endIfDismissed(watch: AnchorWatch, kind: AlarmKind): AnchorWatch {
  return watch.alarms[kind]?.dismissedAt ? withAlarm(watch, kind, null) : watch;
}

function noticeLoss(watch: AnchorWatch, now: number): AnchorWatch {
  const due = lostAt(watch);
  return now >= due ? sound(watch, 'gpsLost', due) : watch;
}

function noticeDrag(watch: AnchorWatch, now: number): AnchorWatch {
  if (!showsDrag(watch.evidence)) return showsHolding(watch.evidence) ? endIfDismissed(watch, 'drag') : watch;
  return now >= (quietUntil(watch) ?? now) ? sound(watch, 'drag', now) : watch;
}

function takeFix(watch: AnchorWatch, fix: Fix, now: number): AnchorWatch {
  if (!isUsable(fix, watch.evidence.latest, watch.startedAt, now)) return watch;

  const evidence = weigh(watch.evidence, watch, fix);
  const believed = evidence.leap === null || showsDrag(evidence);
  const maxDriftM = believed ? Math.max(watch.maxDriftM, metresBetween(watch, fix)) : watch.maxDriftM;

  // A fix that arrives late says where the boat was, not where it is.
  const seenAt = Math.min(fix.at, now);
  const gapMs = seenAt - watch.seenAt;
  const longestMs = watch.blind ? watch.blind.to - watch.blind.from : 0;
  const wasBlind = (watch.restarted || gapMs >= LOST_AFTER_MS) && gapMs > longestMs;
  const blind = wasBlind ? { from: watch.seenAt, to: seenAt } : watch.blind;

  const next = { ...watch, evidence, maxDriftM, seenAt, blind, restarted: false };
  return now - seenAt < LOST_AFTER_MS ? endIfDismissed(next, 'gpsLost') : next;
}

function takeBattery(watch: AnchorWatch, percent: number, charging: boolean, now: number): AnchorWatch {
  // Plugging the phone in proves that somebody is awake.
  if (charging) return withAlarm({ ...watch, warnedAtPercent: null }, 'battery', null);
  const limit = percent <= LAST_BATTERY_PERCENT ? LAST_BATTERY_PERCENT : LOW_BATTERY_PERCENT;
  const due = percent <= limit && (watch.warnedAtPercent ?? Infinity) > limit;
  return due ? withAlarm({ ...watch, warnedAtPercent: percent }, 'battery', { since: now, dismissedAt: null }) : watch;
}

function dismiss(watch: AnchorWatch, kind: AlarmKind, now: number): AnchorWatch {
  const alarm = watch.alarms[kind];
  return alarm?.dismissedAt === null ? withAlarm(watch, kind, { ...alarm, dismissedAt: now }) : watch;
}

function reshape(watch: AnchorWatch, circle: Circle): AnchorWatch {
  const { lat, lon, radiusM } = circle;
  const { trusted } = watch.evidence;
  const moved = lat !== watch.lat || lon !== watch.lon;
  const maxDriftM = moved && trusted ? metresBetween(circle, trusted) : watch.maxDriftM;
  const next = { ...watch, lat, lon, radiusM, maxDriftM };
  if (!trusted || isOutside(circle, trusted)) return next;
  // The new circle holds the boat, so what was counted against the old one is void, and a further drag sounds at once.
  return endIfDismissed({ ...next, evidence: { ...watch.evidence, streak: 0, leap: null, run: null } }, 'drag');
}
