import { bearingDeg, metresBetween } from '../geo/position';
import { MINUTE_MS } from '../time/spans';
import { dateIn, instantIn, type IsoDate } from '../time/zone';
import { isRough } from './bestFix';
import type { LogEntry } from './entry';
import type { Log } from './log';
import { odometerOf, routeOf } from './route';
import { metresAt, type Timed } from './track';

/** Over less than this, GPS noise would make up the course and the speed. */
const SHORTEST = { courseM: 150, speedMs: 5 * MINUTE_MS };

/** The way since the last entry that has a position: distance along the track, and the course made good. */
export type Leg = { distanceM: number; courseDeg: number | null; speedKn: number | null };
export type LogLine = { entry: LogEntry; leg: Leg | null };
export type LogDay = { date: IsoDate; runM: number; lines: LogLine[] };

function legBetween(from: Timed, to: Timed, metresBy: (at: number) => number): Leg {
  const distanceM = Math.max(0, metresBy(to.at) - metresBy(from.at));
  const moved = distanceM > 0 && metresBetween(from, to) >= SHORTEST.courseM;
  return {
    distanceM,
    courseDeg: moved ? Math.round(bearingDeg(from, to)) % 360 : null,
    speedKn: to.at - from.at >= SHORTEST.speedMs ? distanceM / metresAt(1, to.at - from.at) : null,
  };
}

/** The entries by day in a time zone, oldest first. `fromStart` says that the log is not only a later stretch. */
export function logDays(log: Log, timeZone: string, fromStart: boolean): LogDay[] {
  const route = routeOf(log);
  const metresBy = odometerOf(route);
  const days: LogDay[] = [];
  let from: Timed | undefined = fromStart ? route[0] : undefined;

  for (const entry of log.entries) {
    const { position } = entry;
    const here = position && !isRough(position) ? { ...position, at: position.fixAt ?? entry.at } : undefined;
    const first = from === route[0] && here && from && metresBy(here.at) === 0;
    const line = { entry, leg: from && here && !first ? legBetween(from, here, metresBy) : null };
    from = here ?? from;

    const date = dateIn(timeZone, entry.at);
    const day = days.at(-1);
    if (day?.date === date) day.lines.push(line);
    else {
      const runM = metresBy(instantIn(timeZone, date, 24)) - metresBy(instantIn(timeZone, date));
      days.push({ date, runM, lines: [line] });
    }
  }
  return days;
}
