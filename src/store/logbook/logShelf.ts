import { inLogOrder, type LogEntry } from '../../lib/log/entry';
import type { Log } from '../../lib/log/log';
import { packTrack, unpackTrack } from '../../lib/log/packing';
import { sketchOf } from '../../lib/log/sketch';
import { tallyOf } from '../../lib/log/totals';
import type { TrackPoint } from '../../lib/log/track';
import type { RecordFormat } from '../storage/recordFormat';
import type { Desk, Vault } from '../storage/vault';
import { daysIn, entriesFormat, logKeys, logPrefix, summariesFormat, trackFormat, type DaySummary } from './logRecords';

type StoredDay = Log & { day: number; damaged: boolean };

/** The log in storage: each day's entries and track, and summaries that are made from them when they are missing. */
export function createLogShelf(vault: Vault, onChange: (voyageId: string) => void) {
  /** Days known to have no stored summary, which spares each fix a look at them. */
  const unsummarised = new Set<string>();
  let writes = 0;

  async function dropSummary(desk: Desk, voyageId: string, day: number) {
    if (unsummarised.has(`${voyageId}/${day}`)) return;
    const key = logKeys.summaries(voyageId, day);
    const { [day]: stale, ...rest } = (await desk.get(key, summariesFormat)) ?? {};
    if (stale) await desk.put(summariesFormat, [[key, rest]]);
    unsummarised.add(`${voyageId}/${day}`);
  }

  const dropSummaryLater = (voyageId: string, day: number) =>
    void vault.batch(logKeys.summaries(voyageId, day), (desk) => dropSummary(desk, voyageId, day));

  function change<Item>(part: 'entries' | 'track', format: RecordFormat<Item[]>) {
    return (voyageId: string, day: number, edit: (stored: Item[]) => Item[]) => {
      const key = logKeys[part](voyageId, day);
      return vault.batch(key, async (desk) => {
        const stored = (await desk.get(key, format)) ?? [];
        const edited = edit(stored);
        if (edited.length === stored.length && edited.every((item, index) => item === stored[index])) return;
        writes++;
        // The summary goes first, so that dying in between leaves none that is out of date.
        await dropSummary(desk, voyageId, day).catch(() => dropSummaryLater(voyageId, day));
        await (edited.length > 0 ? desk.put(format, [[key, edited]]) : desk.remove([key]));
        onChange(voyageId);
      });
    };
  }
  const changeEntries = change('entries', entriesFormat);
  const changeTrack = change('track', trackFormat);

  async function read(voyageId: string, days: readonly number[]): Promise<StoredDay[]> {
    const keysOf = (part: 'entries' | 'track') => days.map((day) => logKeys[part](voyageId, day));
    const entries = await vault.readMany(keysOf('entries'), entriesFormat);
    const tracks = await vault.readMany(keysOf('track'), trackFormat);
    return days.map((day, index) => {
      const damaged = [entries[index], tracks[index]].some((one) => one?.state !== 'found' && one?.state !== 'missing');
      if (damaged) dropSummaryLater(voyageId, day);
      return { day, damaged, entries: entries[index]?.value ?? [], track: unpackTrack(tracks[index]?.value ?? []) };
    });
  }

  function keepSummaries(voyageId: string, made: Map<number, DaySummary>, madeAfter: number) {
    const keys = new Set([...made.keys()].map((day) => logKeys.summaries(voyageId, day)));
    const keep = (key: string) =>
      vault.update(key, summariesFormat, (stored) => {
        const block = { ...stored };
        for (const [day, summary] of writes === madeAfter ? made : []) {
          if (logKeys.summaries(voyageId, day) !== key) continue;
          block[day] = summary;
          unsummarised.delete(`${voyageId}/${day}`);
        }
        return block;
      });
    return Promise.all([...keys].map(keep));
  }

  return {
    read,

    /** The days that hold anything, oldest first. Null if storage cannot list them. */
    async days(voyageId: string): Promise<number[] | null> {
      const keys = await vault.keys(logPrefix(voyageId));
      return keys && daysIn(keys);
    },

    /** Edits run when their turn comes, and again if the write fails. They resolve false until it is stored. */
    editEntries: (voyageId: string, day: number, edit: (stored: LogEntry[]) => LogEntry[]) =>
      changeEntries(voyageId, day, (stored) => [...edit(stored)].sort(inLogOrder)),

    editTrack: (voyageId: string, day: number, edit: (stored: TrackPoint[]) => TrackPoint[]) =>
      changeTrack(voyageId, day, (stored) => packTrack(edit(unpackTrack(stored)))),

    /** A summary of each day. Those that had to be made are stored, except for `today`, which is still changing. */
    async summaries(voyageId: string, days: readonly number[], today: number): Promise<DaySummary[]> {
      const keys = [...new Set(days.map((day) => logKeys.summaries(voyageId, day)))];
      const blocks = await vault.readMany(keys, summariesFormat);
      const known: Record<string, DaySummary> = Object.assign({}, ...blocks.map(({ value }) => value));
      const madeAfter = writes;
      const made = new Map<number, DaySummary>();
      for (const day of days.filter((one) => !known[one])) {
        for (const stored of await read(voyageId, [day])) {
          const summary = (known[day] = { tally: tallyOf(stored), sketch: sketchOf(stored) });
          if (day !== today && !stored.damaged) made.set(day, summary);
        }
      }
      if (blocks.every(({ state }) => state !== 'unreadable')) await keepSummaries(voyageId, made, madeAfter);
      return days.flatMap((day) => known[day] ?? []);
    },
  };
}

export type LogShelf = ReturnType<typeof createLogShelf>;
