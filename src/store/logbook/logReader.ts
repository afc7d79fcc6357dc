import { logDays, type LogDay } from '../../lib/log/days';
import { joinLogs, type Log } from '../../lib/log/log';
import { drawingOf, type Drawing } from '../../lib/log/sketch';
import { totalsOf, type LogTotals } from '../../lib/log/totals';
import { instantIn } from '../../lib/time/zone';
import type { Clock } from '../../services/clock/types';
import { dayOf } from './logRecords';
import type { LogShelf } from './logShelf';

const DAYS_A_READ = 3;

export type LogPage = { days: LogDay[]; more: boolean };

/** The ways in which the log is read. Only `read` touches every day's track. Null means that storage failed. */
export function createLogReader(shelf: LogShelf, clock: Clock) {
  async function summaries(voyageId: string) {
    const days = await shelf.days(voyageId);
    return days && shelf.summaries(voyageId, days, dayOf(clock.now()));
  }

  return {
    /** The whole log. `damaged` says that a part could not be read, and is missing from it. */
    async read(voyageId: string): Promise<{ log: Log; damaged: boolean }> {
      const days = await shelf.days(voyageId);
      const stored = await shelf.read(voyageId, days ?? []);
      return { log: joinLogs(stored), damaged: !days || stored.some(({ damaged }) => damaged) };
    },

    /** Whole days in a time zone, back from `until`, with at least `count` entries if there are so many. */
    async page(voyageId: string, timeZone: string, count: number, until = Infinity): Promise<LogPage | null> {
      // The day after completes the run of the newest day shown.
      const unread = (await shelf.days(voyageId))?.filter((day) => day <= dayOf(until) + 1);
      if (!unread) return null;
      const stored: Log[] = [];
      for (;;) {
        stored.unshift(...(await shelf.read(voyageId, unread.splice(-DAYS_A_READ))));
        const more = unread.length > 0;
        if (more && stored.reduce((sum, { entries }) => sum + entries.length, 0) < count) continue;
        // The oldest day read may be cut, and is what the next one is measured from.
        const days = logDays(joinLogs(stored), timeZone, !more)
          .slice(more ? 1 : 0)
          .filter(({ date }) => instantIn(timeZone, date) <= until);
        if (!more || days.reduce((sum, { lines }) => sum + lines.length, 0) >= count) return { days, more };
      }
    },

    async totals(voyageId: string): Promise<LogTotals | null> {
      const days = await summaries(voyageId);
      return days && totalsOf(days.map(({ tally }) => tally));
    },

    async drawing(voyageId: string): Promise<Drawing | null> {
      const days = await summaries(voyageId);
      return days && drawingOf(days);
    },
  };
}
