import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import { decodeRecord, encodeRecord, type Reading, type RecordFormat } from './recordFormat';
import { createSetAside } from './setAside';
import { createWriteQueue } from './writeQueue';

/** Lists of keys. */
type StorageTrouble = { unsaved: string[]; unreadable: string[]; setAside: string[] };

/** Storage as a queued job sees it. Each call throws if it fails, which has the whole job retried. */
export type Desk = {
  /** Undefined if the record is missing, or damaged beyond salvage. */
  get<Value>(key: string, format: RecordFormat<Value>): Promise<Value | undefined>;
  put<Value>(format: RecordFormat<Value>, entries: [key: string, value: Value][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
};

/** Versioned records over the key-value store. No call rejects, and a record that was not understood is never lost. */
export function createVault({ keyValue, clock }: Pick<Services, 'keyValue' | 'clock'>) {
  const state = createStore<StorageTrouble>(() => ({ unsaved: [], unreadable: [], setAside: [] }));
  const queue = createWriteQueue(clock, (unsaved) => state.setState({ unsaved }));
  const aside = createSetAside(keyValue, (setAside) => state.setState({ setAside }));
  /** Keys whose last reading failed or was invalid. They are copied aside before anything replaces them. */
  const unseen = new Set<string>();

  function noteReading(key: string, found: Reading<unknown>['state']) {
    if (found === 'damaged' || found === 'unreadable') unseen.add(key);
    else unseen.delete(key);
    if (found === 'damaged') void queue.add(`aside/${key}`, () => rescue([key]), true);
    const { unreadable } = state.getState();
    if (unreadable.includes(key) === (found === 'unreadable')) return;
    state.setState({ unreadable: found === 'unreadable' ? [...unreadable, key] : unreadable.filter((k) => k !== key) });
  }

  async function rescue(keys: string[]) {
    for (const key of keys.filter((k) => unseen.has(k))) {
      await aside.copy(key);
      noteReading(key, 'found');
    }
  }

  async function fetchRecords<Value>(keys: string[], format: RecordFormat<Value>): Promise<Reading<Value>[]> {
    if (keys.length === 0) return [];
    // One bad row fails a whole batch, so each key gets a second try of its own.
    const alone = (key: string) =>
      keyValue.get([key]).then(
        ([text]) => text,
        () => undefined,
      );
    const texts = await keyValue.get(keys).catch(async () => {
      const found = [];
      for (const key of keys) found.push(await alone(key));
      return found;
    });
    return keys.map((key, index) => {
      const text = texts[index];
      const reading: Reading<Value> = text === undefined ? { state: 'unreadable' } : decodeRecord(format, text);
      noteReading(key, reading.state);
      return reading;
    });
  }

  const desk: Desk = {
    async get(key, format) {
      const [reading] = await fetchRecords([key], format);
      if (reading?.state === 'unreadable') throw new Error('A record could not be read');
      return reading?.value;
    },
    async put(format, entries) {
      await rescue(entries.map(([key]) => key));
      if (entries.length > 0) await keyValue.set(entries.map(([key, value]) => [key, encodeRecord(format, value)]));
    },
    async remove(keys) {
      await rescue(keys);
      if (keys.length > 0) await keyValue.remove(keys);
    },
  };

  const keysUnder = async (prefix: string) => (await keyValue.keys()).filter((key) => key.startsWith(prefix)).sort();
  const readMany = <Value>(keys: string[], format: RecordFormat<Value>) =>
    queue.inTurn(() => fetchRecords(keys, format));

  /** Several steps as one job, which must be safe to repeat. Inside it use only the desk, or it waits for itself. */
  const batch = (lane: string, job: (desk: Desk) => Promise<void>, { replace = false } = {}) =>
    queue.add(lane, () => job(desk), replace);

  // Every write resolves true once stored, and false if it failed and is being retried.
  return {
    state,
    readMany,
    batch,
    async read<Value>(key: string, format: RecordFormat<Value>): Promise<Reading<Value>> {
      return (await readMany([key], format))[0] ?? { state: 'unreadable' };
    },
    /** Sorted, or null if they cannot be listed. */
    keys: (prefix: string) => queue.inTurn(() => keysUnder(prefix)).catch(() => null),
    /** Replaces a record whose whole value is in memory. */
    write: <Value>(key: string, format: RecordFormat<Value>, value: Value) =>
      batch(key, () => desk.put(format, [[key, value]]), { replace: true }),
    /** Changes what is stored when the job's turn comes. Returning the same value writes nothing. */
    update: <Value>(key: string, format: RecordFormat<Value>, change: (stored: Value | undefined) => Value) =>
      batch(key, async () => {
        const stored = await desk.get(key, format);
        const changed = change(stored);
        if (changed !== stored) await desk.put(format, [[key, changed]]);
      }),
    remove: (key: string) => batch(key, () => desk.remove([key]), { replace: true }),
    /** Deletes for good, with the copies that were set aside and the writes that are waiting. */
    purge(prefix: string) {
      const prefixes = [prefix, `aside/${prefix}`];
      prefixes.forEach(queue.dropLanes);
      return batch(`purge/${prefix}`, async () => {
        const keys = (await keyValue.keys()).filter((key) => prefixes.some((start) => key.startsWith(start)));
        if (keys.length > 0) await keyValue.remove(keys);
        for (const key of keys) noteReading(key, 'missing');
      });
    },
    /** Tries the failed writes again, and resolves when everything queued so far has had its turn. */
    flush: () => queue.retry().then(() => queue.inTurn(async () => undefined)),
    announceSetAside: () => queue.inTurn(aside.announce).catch(() => undefined),
    acknowledgeSetAside: () => queue.add('aside/', aside.acknowledge, true),
    setAsideCopies: () => queue.inTurn(aside.copies).catch(() => null),
  };
}

export type Vault = ReturnType<typeof createVault>;
