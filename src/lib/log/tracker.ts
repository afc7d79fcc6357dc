import { z } from 'zod';

import { GOOD_ACCURACY_M } from '../geo/fixes';
import { metresBetween, positionSchema, type Fix } from '../geo/position';
import { MINUTE_MS, SECOND_MS } from '../time/spans';
import { canSail, metresAt, trackPoint, trackPointSchema, type TrackPoint } from './track';

/** Wandering GPS and a swing at anchor stay within this, so a move must be longer to count. */
export const STEP_M = 100;
/** A boat that keeps moving is followed more closely, or short tacks would lose their corners. */
const SHORT_STEP = { metres: 25, withinMs: 30 * SECOND_MS };
/** A way round that is this many times the direct way is a trip out and back. */
export const DETOUR = 2;
const POINT_SPACING_MS = 110 * SECOND_MS;
const RESTING_POINT_MS = 10 * MINUTE_MS;
const DOUBT_MS = 5 * MINUTE_MS;
const SUDDEN_GAIN_KN = 3;

export const fixSchema = positionSchema.extend({ at: z.number(), accuracyM: z.number().nullable() });

/** A place that the boat reached. */
const placeSchema = z.object({
  point: trackPointSchema,
  accuracyM: z.number(),
  /** The time of the track's point before this one. */
  afterAt: z.number(),
  /** The latest fix that was still here. */
  heard: fixSchema,
  speedKn: z.number(),
  /** Reached faster than the boat was going, so it may prove to be a bad fix. */
  sudden: z.boolean(),
});
type Place = z.infer<typeof placeSchema>;

export const trackerSchema = z.object({
  last: placeSchema,
  before: placeSchema.nullable(),
  /** Fixes that agree with each other and that no boat could have reached. */
  doubt: z.object({ since: z.number(), fix: fixSchema }).nullable(),
});
export type Tracker = z.infer<typeof trackerSchema>;

/** Changes to the stored track, by time. Null takes a point out again. */
export type TrackEdits = Map<number, TrackPoint | null>;

const slackM = (place: Place, fix: Fix, stepM = STEP_M) => stepM + place.accuracyM + (fix.accuracyM ?? 0);
const reachable = (place: Place, fix: Fix) => canSail(place.heard, fix, slackM(place, fix));

function isSudden(from: Fix, to: Fix, speedKn: number): boolean {
  return metresBetween(from, to) > STEP_M / 2 + metresAt(Math.max(1.5 * speedKn, SUDDEN_GAIN_KN), to.at - from.at);
}

function begin(fix: Fix, edits: TrackEdits): Tracker {
  const point = trackPoint(fix, 0);
  edits.set(point.at, point);
  const last = { point, accuracyM: fix.accuracyM ?? 0, afterAt: 0, heard: fix, speedKn: 0, sudden: false };
  return { last, before: null, doubt: null };
}

/** Marks that the boat was still at a place when it was last heard. */
function stillThere(place: Place, edits: TrackEdits): Place {
  const point = trackPoint({ ...place.point, at: place.heard.at }, 0);
  edits.set(point.at, point);
  return { ...place, point, afterAt: place.point.at, speedKn: 0, sudden: false };
}

function advance({ last, before }: Tracker, fix: Fix, edits: TrackEdits): Tracker {
  const movedM = metresBetween(last.point, fix);
  const underWay = last.point.runM > 0 && !last.sudden && fix.at - last.point.at <= SHORT_STEP.withinMs;
  if (movedM <= slackM(last, fix, underWay ? SHORT_STEP.metres : STEP_M)) {
    const place = { ...last, heard: fix };
    const due = fix.at - last.point.at >= RESTING_POINT_MS;
    return { last: due ? stillThere(place, edits) : place, before: due ? null : before, doubt: null };
  }

  const rested = !last.sudden && last.heard.at - last.point.at >= POINT_SPACING_MS;
  const from = rested ? stillThere(last, edits) : last;
  // Dense fixes all count towards the distance, but only one in two minutes stays in the track.
  const crowded = from.point.runM > 0 && from.point.at - from.afterAt < POINT_SPACING_MS;
  const passing = crowded && fix.at - from.point.at < POINT_SPACING_MS;
  if (passing) edits.set(from.point.at, null);
  const point = trackPoint(fix, movedM + (passing ? from.point.runM : 0));
  edits.set(point.at, point);
  return {
    before: from,
    last: {
      point,
      accuracyM: fix.accuracyM ?? 0,
      afterAt: passing ? from.afterAt : from.point.at,
      heard: fix,
      speedKn: movedM / metresAt(1, fix.at - last.point.at),
      sudden: isSudden(last.heard, fix, last.speedKn),
    },
    doubt: null,
  };
}

const heardOnce = (place: Place) => place.heard.at - place.point.at < SECOND_MS;

/** Whether this fix shows that the last place was a bad fix, and the boat never left its way. */
function disproves(fix: Fix, last: Place, before: Place): boolean {
  const onwardM = metresBetween(last.point, fix);
  if (onwardM <= slackM(last, fix) || !reachable(before, fix)) return false;
  const outAndBack = metresBetween(before.point, last.point) + onwardM > DETOUR * metresBetween(before.point, fix);
  if (!reachable(last, fix) && heardOnce(last)) return true;
  // After a silence in the berth, even a far fix does not look sudden.
  const suspect = last.sudden || (heardOnce(last) && before.speedKn === 0);
  return suspect && outAndBack && isSudden(last.heard, fix, before.speedKn);
}

/** Takes one fix into the track. Feed it real fixes in time order. */
export function follow(tracker: Tracker | null, fix: Fix, edits: TrackEdits): Tracker | null {
  if ((fix.accuracyM ?? 0) > GOOD_ACCURACY_M) return tracker;
  if (!tracker) return begin(fix, edits);
  const { last, before, doubt } = tracker;
  if (fix.at <= last.heard.at || fix.at < last.point.at + SECOND_MS) return tracker;

  if (before && disproves(fix, last, before)) {
    edits.set(last.point.at, null);
    if (last.afterAt < before.point.at) edits.set(before.point.at, before.point);
    return advance({ last: before, before: null, doubt: null }, fix, edits);
  }
  if (reachable(last, fix)) return advance(tracker, fix, edits);

  const since = doubt && canSail(doubt.fix, fix, STEP_M) ? doubt.since : fix.at;
  if (fix.at - since < DOUBT_MS) return { ...tracker, doubt: { since, fix } };
  // The boat really is elsewhere. It was not sailed there, so the leap adds no miles.
  if (last.afterAt === 0 && heardOnce(last)) edits.set(last.point.at, null);
  return begin(fix, edits);
}
