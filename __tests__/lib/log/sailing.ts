import { displaced, METRES_PER_NM } from '../../../src/lib/geo/position';
import { follow } from '../../../src/lib/log/tracker';

export const T0 = Date.parse('2027-06-01T10:00:00Z');
export const KIEL = { lat: 54.45, lon: 10.25 };
export const minutes = (count) => T0 + count * 60_000;
export const fixAt = (minute, position = KIEL, accuracyM = 5) => ({ ...position, at: minutes(minute), accuracyM });

/** Fixes along legs of [course, knots, minutes]. */
export function sail(legs, { from = KIEL, startAt = T0, everyS = 120 } = {}) {
  const fixes = [{ lat: from.lat, lon: from.lon, at: startAt, accuracyM: 5 }];
  for (const [course, knots, legMinutes] of legs) {
    for (let s = everyS; s <= legMinutes * 60; s += everyS) {
      const last = fixes.at(-1);
      const position = displaced(last, course, (knots * METRES_PER_NM * everyS) / 3600);
      fixes.push({ ...position, at: last.at + everyS * 1000, accuracyM: 5 });
    }
  }
  return fixes;
}

export function trackOf(fixes) {
  const edits = new Map();
  fixes.reduce((tracker, fix) => follow(tracker, fix, edits), null);
  return [...edits.values()].filter(Boolean).sort((a, b) => a.at - b.at);
}

export const milesOf = (track) => track.reduce((sum, point) => sum + point.runM, 0) / METRES_PER_NM;
