import { z } from 'zod';

import { slotAt } from '../../lib/schedule/lookup';
import { planHeadSchema, planListsSchema, type VoyageRecord } from '../../lib/schedule/plan';
import { DAY_MS } from '../../lib/time/spans';
import { utcDate, type IsoDate } from '../../lib/time/zone';
import { crewMemberSchema, voyageSchema } from '../../lib/voyage/voyage';
import type { Clock } from '../../services/clock/types';
import type { Vault } from '../storage/vault';
import { joinChunks, sameChunk, splitByDay, type PlanChunk } from './planChunks';
import { ALL_VOYAGES, voyagePrefix } from './voyageKeys';

const headFormat = {
  version: 1,
  schema: z.object({
    voyage: voyageSchema,
    crew: z.array(crewMemberSchema),
    plan: planHeadSchema,
    revision: z.int(),
    /** The revision of each day's chunk that belongs to this head. */
    chunks: z.record(z.string(), z.int()),
  }),
};
/** Compiled, since start-up checks every day of the active voyage. */
const chunkFormat = { version: 1, schema: z.compile(planListsSchema) };

/** A plan of more days takes long enough to read that the dashboard should not wait for it. */
const MOST_DAYS_AT_ONCE = 40;
const GLANCE_DAYS = { back: 2, ahead: 7 };

const headKey = (id: string) => `${voyagePrefix(id)}head`;
const chunkKey = (id: string, date: IsoDate, revision: number) => `${voyagePrefix(id)}plan/${date}.${revision}`;

/** What storage holds. A day that could not be read has no chunk. */
type Stored = { revision: number; days: Map<IsoDate, { revision: number; chunk?: PlanChunk }> };

/** `whole` is false if a day of the plan could not be read. */
export type ShelfReading = { record: VoyageRecord; whole: boolean } | 'damaged' | 'unreadable' | 'missing';

/**
 * Stores a voyage as a head and one chunk for each day. Changed days go under new keys, and the head that names them is
 * written last, so a process that dies half-way leaves the voyage as it was before.
 */
export function createVoyageShelf(vault: Vault, clock: Clock) {
  const stored = new Map<string, Stored>();

  async function fetchDays(id: string, { voyage, crew, plan, revision, chunks }: z.infer<typeof headFormat.schema>) {
    const listed = Object.entries(chunks).sort(([a], [b]) => (a < b ? -1 : 1));
    const readings = await vault.readMany(
      listed.map((day) => chunkKey(id, ...day)),
      chunkFormat,
    );
    const found = readings.flatMap(({ value }) => value ?? []);
    const days = new Map(listed.map(([date, at], index) => [date, { revision: at, chunk: readings[index]?.value }]));
    const record = { voyage, crew, plan: { ...plan, ...joinChunks(found) } };
    return { reading: { record, whole: found.length === listed.length }, held: { revision, days } };
  }

  async function fetchVoyage(id: string): Promise<{ reading: ShelfReading; held?: Stored }> {
    const head = await vault.read(headKey(id), headFormat);
    return head.state === 'found' ? fetchDays(id, head.value) : { reading: head.state };
  }

  return {
    /** A long voyage with only the days around now. Undefined for a short one, or if anything is amiss. */
    async glance(id: string): Promise<VoyageRecord | undefined> {
      const head = (await vault.read(headKey(id), headFormat)).value;
      if (!head || Object.keys(head.chunks).length <= MOST_DAYS_AT_ONCE) return;
      const now = clock.now();
      const [from, to] = [utcDate(now - GLANCE_DAYS.back * DAY_MS), utcDate(now + GLANCE_DAYS.ahead * DAY_MS)];
      const chunks = Object.fromEntries(Object.entries(head.chunks).filter(([date]) => from <= date && date <= to));
      const { record, whole } = (await fetchDays(id, { ...head, chunks })).reading;
      return whole && slotAt(record.plan.slots, now) ? record : undefined;
    },

    /** For a voyage that will not be changed. Nothing of it stays in memory. */
    peek: async (id: string) => (await fetchVoyage(id)).reading,

    async load(id: string): Promise<ShelfReading> {
      const { reading, held } = await fetchVoyage(id);
      if (held) stored.set(id, held);
      return reading;
    },

    /** Every head that can be read, for rebuilding the list. Null if one may yet be read later. */
    async heads() {
      const keys = await vault.keys(ALL_VOYAGES);
      const readings =
        keys &&
        (await vault.readMany(
          keys.filter((key) => key.endsWith('/head')),
          headFormat,
        ));
      if (!readings || readings.some(({ state }) => state === 'unreadable')) return null;
      return readings.flatMap(({ value }) => value ?? []);
    },

    save({ voyage, crew, plan }: VoyageRecord): Promise<boolean> {
      const { id } = voyage;
      // Counting from the clock keeps clear of the chunks of an earlier head that was set aside.
      const blank: Stored = { revision: clock.now(), days: new Map() };
      return vault.batch(
        headKey(id),
        async (desk) => {
          const before = stored.get(id) ?? blank;
          const revision = before.revision + 1;
          const days: Stored['days'] = new Map([...before.days].filter(([, day]) => !day.chunk));
          const changed: [string, PlanChunk][] = [];
          for (const [date, chunk] of splitByDay(plan)) {
            const old = before.days.get(date);
            const kept = old?.chunk && sameChunk(old.chunk, chunk);
            days.set(date, kept ? old : { revision, chunk });
            if (!kept) changed.push([chunkKey(id, date, revision), chunk]);
          }
          const chunks = Object.fromEntries([...days].map(([date, day]) => [date, day.revision]));
          await desk.put(chunkFormat, changed);
          await desk.put(headFormat, [
            [headKey(id), { voyage, crew, plan: planHeadSchema.parse(plan), revision, chunks }],
          ]);
          stored.set(id, { revision, days });
          const outdated = [...before.days].filter(([date, day]) => days.get(date) !== day);
          await desk.remove(outdated.map(([date, day]) => chunkKey(id, date, day.revision)));
        },
        { replace: true },
      );
    },

    purge(id: string): Promise<boolean> {
      stored.delete(id);
      return vault.purge(voyagePrefix(id));
    },
  };
}

export type VoyageShelf = ReturnType<typeof createVoyageShelf>;
