import { z } from 'zod';

import { isRealFix } from '../geo/fixes';
import type { Fix } from '../geo/position';
import { countBegun } from '../schedule/lookup';
import type { VoyageRecord } from '../schedule/plan';
import { MINUTE_MS } from '../time/spans';
import { FIX_WINDOW_MS, stillUseful } from './bestFix';
import { fixSchema, follow, trackerSchema, type TrackEdits } from './tracker';

/** All that logging has to remember between two batches of fixes. It does not grow with the voyage. */
export const recorderSchema = z.object({
  /** Every watch change up to here has its entry. */
  loggedUntil: z.number(),
  /** The clock once stood here and was then set back, so entries up to here may be from the first time round. */
  turnedBackFrom: z.number(),
  recent: z.array(fixSchema),
  tracker: trackerSchema.nullable(),
});
export type Recorder = z.infer<typeof recorderSchema>;

export const NEW_RECORDER: Recorder = { loggedUntil: 0, turnedBackFrom: 0, recent: [], tracker: null };

export type Recording = {
  recorder: Recorder;
  track: TrackEdits;
  /** Fixes older than the track's end. */
  late: Fix[];
  /** The fixes that entries may choose from. */
  candidates: Fix[];
  /** Indexes of the slots whose entry is due, or may get a better fix. */
  slots: number[];
  /** Starts of slots that were logged under a clock that ran ahead, and have not happened yet. */
  premature: number[];
};

/** Works out what a batch of fixes, which may be empty, and the passing of time add to the log. */
export function record(
  before: Recorder,
  { voyage, plan }: VoyageRecord,
  batch: readonly Fix[],
  now: number,
): Recording {
  const startedAt = voyage.startedAt ?? voyage.startAt;
  const until = Math.min(now, voyage.endedAt ?? now);
  const begunBy = (at: number) => countBegun(plan.slots, at);
  const believable = (fix: Fix) => fix.at <= now + FIX_WINDOW_MS;
  let { loggedUntil, turnedBackFrom, tracker } = before;

  let premature: number[] = [];
  if (loggedUntil > now + MINUTE_MS) {
    premature = plan.slots.slice(begunBy(now), begunBy(loggedUntil)).map(({ startAt }) => startAt);
    turnedBackFrom = Math.max(turnedBackFrom, loggedUntil);
    loggedUntil = now;
  }
  if (tracker && !believable(tracker.last.heard)) tracker = null;

  const fixes = batch.filter((fix) => isRealFix(fix) && believable(fix)).sort((a, b) => a.at - b.at);
  const sailed = fixes.filter(({ at }) => at >= startedAt - MINUTE_MS);
  const heardAt = tracker?.last.heard.at ?? 0;
  const track: TrackEdits = new Map();
  for (const fix of sailed) tracker = follow(tracker, fix, track);

  // Someone who presses Start a few minutes into the first watch still gets its entry.
  const [first, end] = [begunBy(startedAt - FIX_WINDOW_MS - 1), begunBy(until)];
  const slots = new Set<number>();
  const visit = (from: number, to: number) => {
    for (let index = Math.max(first, from); index < Math.min(end, to); index++) slots.add(index);
  };
  visit(begunBy(loggedUntil), end);
  for (const { at } of fixes) visit(begunBy(at - FIX_WINDOW_MS - 1), begunBy(at + FIX_WINDOW_MS));
  if (end > first) loggedUntil = Math.max(loggedUntil, plan.slots[end - 1]?.startAt ?? 0);

  const candidates = [...before.recent.filter(believable), ...fixes].sort((a, b) => a.at - b.at);
  return {
    recorder: { loggedUntil, turnedBackFrom, recent: stillUseful(candidates), tracker },
    track,
    late: sailed.filter(({ at }) => at < heardAt),
    candidates,
    slots: [...slots],
    premature,
  };
}
