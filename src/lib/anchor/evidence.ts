import { type Fix, metresBetween } from '../geo/position';
import { SECOND_MS } from '../time/spans';
import type { Circle, Evidence } from './watch';

const MOST_ALLOWANCE_M = 20;
const FIXES_IN_A_ROW = 2;

const LEAP_M = 50;
const LEAP_WITHIN_MS = 10 * SECOND_MS;
const LEAP_BELIEVED_AFTER_MS = 15 * SECOND_MS;

const RUN_MS = 60 * SECOND_MS;
const RUN_GAP_MS = 20 * SECOND_MS;

export function isOutside(circle: Circle, fix: Fix): boolean {
  return metresBetween(circle, fix) > circle.radiusM + Math.min(fix.accuracyM ?? 0, MOST_ALLOWANCE_M);
}

/** Adds one usable fix. */
export function weigh(evidence: Evidence, circle: Circle, fix: Fix): Evidence {
  const { trusted, leap } = evidence;
  const outside = isOutside(circle, fix);

  let { run } = evidence;
  if (outside) run = { from: run && fix.at - run.to <= RUN_GAP_MS ? run.from : fix.at, to: fix.at };

  const far = trusted !== null && metresBetween(trusted, fix) > LEAP_M;
  // A leap that has ended was a glitch, and its fixes are forgotten. One that lasts brings them along.
  const before = far && leap ? leap.streak : evidence.streak;
  const streak = outside ? before + 1 : 0;

  const held = far && (leap ? fix.at - leap.at < LEAP_BELIEVED_AFTER_MS : fix.at - trusted.at <= LEAP_WITHIN_MS);
  return held
    ? { ...evidence, latest: fix, run, leap: { at: leap?.at ?? fix.at, streak } }
    : { latest: fix, trusted: fix, run, leap: null, streak };
}

export function showsDrag({ streak, run, latest }: Evidence): boolean {
  return streak >= FIXES_IN_A_ROW || (run !== null && run.to === latest?.at && run.to - run.from >= RUN_MS);
}

/** Inside, with no fix outside for a minute. */
export function showsHolding({ run, trusted }: Evidence): boolean {
  return run !== null && trusted !== null && trusted.at - run.to >= RUN_MS;
}
