import { inLogOrder, type LogEntry } from '../../lib/log/entry';
import type { Log } from '../../lib/log/log';
import { packTrack, unpackTrack } from '../../lib/log/packing';
import { sketchOf } from '../../lib/log/sketch';
import { tallyOf } from '../../lib/log/totals';
import type { TrackPoint } from '../../lib/log/track';
import type { Desk, Vault } from '../storage/vault';
import { daysIn, entriesFormat, logKeys, logPrefix, summariesFormat, trackFormat, type DaySummary } from './logRecords';

type StoredDay = Log & { day: number; damaged: boolean };
type Write = () => Promise<void>;

/** A fix rewrites only the tail, and the day's whole track is written every hour or two. */
const TAIL = { shortest: 3, longest: 48 };

function withTail(packed: number[] | undefined, tail: TrackPoint[]): TrackPoint[] {
  return [...unpackTrack(packed ?? []).filter(({ at }) => at < (tail[0]?.at ?? Infinity)), ...tail];
}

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

  /** `job` reads, and returns the write to be done, or null if nothing has changed. */
  function change(lane: string, voyageId: string, day: number, job: (desk: Desk) => Promise<Write | null>) {
    return vault.batch(lane, async (desk) => {
      const write = await job(desk);
      if (!write) return;
      writes++;
      // The summary goes first, so that dying in between leaves none that is out of date.
      await dropSummary(desk, voyageId, day).catch(() => dropSummaryLater(voyageId, day));
      await write();
      onChange(voyageId);
    });
  }

  async function read(voyageId: string, days: readonly number[]): Promise<StoredDay[]> {
    const keysOf = (part: 'entries' | 'track' | 'tail') => days.map((day) => logKeys[part](voyageId, day));
    // Queued together, so that no write comes between them.
    const parts = await Promise.all([
      vault.readMany(keysOf('entries'), entriesFormat),
      vault.readMany(keysOf('track'), trackFormat),
      vault.readMany(keysOf('tail'), trackFormat),
    ]);
    const [entries, tracks, tails] = parts;
    return days.map((day, index) => {
      const damaged = parts.some((part) => part[index]?.state !== 'found' && part[index]?.state !== 'missing');
      if (damaged) dropSummaryLater(voyageId, day);
      const track = withTail(tracks[index]?.value, unpackTrack(tails[index]?.value ?? []));
      return { day, damaged, entries: entries[index]?.value ?? [], track };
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
    editEntries(voyageId: string, day: number, edit: (stored: LogEntry[]) => LogEntry[]) {
      const key = logKeys.entries(voyageId, day);
      return change(key, voyageId, day, async (desk) => {
        const stored = (await desk.get(key, entriesFormat)) ?? [];
        const edited = [...edit(stored)].sort(inLogOrder);
        if (edited.length === stored.length && edited.every((entry, index) => entry === stored[index])) return null;
        return () => (edited.length > 0 ? desk.put(entriesFormat, [[key, edited]]) : desk.remove([key]));
      });
    },

    /** An edit that touches nothing before `from` may be given only the tail. Without `from`, no tail is left. */
    editTrack(voyageId: string, day: number, edit: (stored: TrackPoint[]) => TrackPoint[], from?: number) {
      const [key, tailKey] = [logKeys.track(voyageId, day), logKeys.tail(voyageId, day)];
      return change(key, voyageId, day, async (desk) => {
        const put = (where: string, track: TrackPoint[]) =>
          track.length > 0 ? desk.put(trackFormat, [[where, packTrack(track)]]) : desk.remove([where]);
        const tail = unpackTrack((await desk.get(tailKey, trackFormat)) ?? []);
        if (tail[0] && tail[0].at < (from ?? 0) && tail.length < TAIL.longest) return () => put(tailKey, edit(tail));
        const track = edit(withTail(await desk.get(key, trackFormat), tail));
        return () => put(key, track).then(() => put(tailKey, from ? track.slice(-TAIL.shortest) : []));
      });
    },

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
