import { z } from 'zod';

import type { Log } from './log';
import { legM, routeOf, type RoutePoint } from './route';
import { metresAt, trackPointSchema } from './track';

const SLOWEST_KN = 0.5;

const routePointSchema = trackPointSchema.extend({ runM: z.number().nullable() });

/** What a stretch of the log adds to the voyage's totals. Its ends join it to its neighbours. */
export const tallySchema = z.object({
  entries: z.int(),
  distanceM: z.number(),
  underWayMs: z.number(),
  ends: z.tuple([routePointSchema, routePointSchema]).nullable(),
});
export type Tally = z.infer<typeof tallySchema>;
export type LogTotals = Omit<Tally, 'ends'>;

function addLeg(totals: LogTotals, from: RoutePoint, to: RoutePoint): void {
  const metres = legM(from, to);
  totals.distanceM += metres;
  // A phone that was off for days in harbour, and woke one berth further on, was not under way all that time.
  const slowestMs = metres / metresAt(SLOWEST_KN, 1);
  totals.underWayMs += Math.min(to.at - from.at, slowestMs);
}

export function tallyOf(log: Log): Tally {
  const route = routeOf(log);
  const totals = { entries: log.entries.length, distanceM: 0, underWayMs: 0 };
  route.slice(1).forEach((point, index) => addLeg(totals, route[index] ?? point, point));
  const [first, last] = [route[0], route.at(-1)];
  return { ...totals, ends: first && last ? [first, last] : null };
}

/** Of stretches in time order. */
export function totalsOf(tallies: readonly Tally[]): LogTotals {
  const totals = { entries: 0, distanceM: 0, underWayMs: 0 };
  let reached: RoutePoint | undefined;
  for (const { entries, distanceM, underWayMs, ends } of tallies) {
    totals.entries += entries;
    totals.distanceM += distanceM;
    totals.underWayMs += underWayMs;
    if (reached && ends) addLeg(totals, reached, ends[0]);
    reached = ends?.[1] ?? reached;
  }
  return totals;
}
