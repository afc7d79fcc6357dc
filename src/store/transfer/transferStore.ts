import type { VoyageRecord } from '../../lib/schedule/plan';
import { replacing, secondCopy } from '../../lib/transfer/duplicates';
import { fileName } from '../../lib/transfer/fileName';
import { MAX_FILE_BYTES, writeVoyageFile, type Cargo } from '../../lib/transfer/format';
import { readVoyageFile, type FileReading } from '../../lib/transfer/readVoyageFile';
import type { Core } from '../core';
import type { LogbookStore } from '../logbook/logbookStore';

/** `partial` lacks days that storage could not read. A file that is `tooLarge` could not be imported again. */
export type ExportOutcome = 'whole' | 'partial' | 'unreadable' | 'tooLarge';

/** `before` is the copy that it replaced. */
export type Arrival = { record: VoyageRecord; before?: VoyageRecord };

export function createTransferStore(deps: Core & { logbook: LogbookStore }) {
  const { services, voyages, logbook } = deps;
  const { clock, device, files } = services;
  const listed = () => voyages.list.getState().summaries;

  async function write(id: string): Promise<{ outcome: ExportOutcome; name?: string; text?: string }> {
    const reading = await voyages.read(id);
    if (typeof reading === 'string') return { outcome: 'unreadable' };
    const { log, damaged } = await logbook.read(id);
    const text = writeVoyageFile({ record: reading.record, log }, clock.now());
    if (new TextEncoder().encode(text).length > MAX_FILE_BYTES) return { outcome: 'tooLarge' };
    const name = fileName(reading.record.voyage.name, 'crewwatch.json');
    return { outcome: reading.whole && !damaged ? 'whole' : 'partial', name, text };
  }

  /** The log goes first, so that the voyage is never listed, or backed up, without it. */
  async function stow({ record, log }: Cargo): Promise<VoyageRecord> {
    await logbook.mergeIn(record.voyage.id, log);
    await voyages.put(record);
    return record;
  }

  return {
    /** The text of a voyage's file. It rejects unless that holds the whole voyage. */
    async textOf(id: string): Promise<string> {
      const { outcome, text } = await write(id);
      if (outcome !== 'whole' || !text) throw new Error(`The voyage's file would be ${outcome}`);
      return text;
    },

    async share(id: string): Promise<ExportOutcome> {
      const { outcome, name, text } = await write(id);
      if (name && text) await files.share({ name, text, mimeType: 'application/json' });
      return outcome;
    },

    /** Opens the picker and checks the file. Null if the user chose none. */
    async pick(): Promise<FileReading | null> {
      const picked = await files.pick(MAX_FILE_BYTES).catch(() => ({ kind: 'unreadable' as const }));
      if (picked.kind === 'cancelled') return null;
      return picked.kind === 'picked' ? readVoyageFile(picked.text) : { ok: false, fault: { code: picked.kind } };
    },

    /** The copy on this phone of the voyage in a file. */
    twinOf: ({ record }: Cargo) => listed().find(({ id }) => id === record.voyage.id),

    /** Adds the voyage beside any that are here, under a new id if its own is taken. */
    async add({ record, log }: Cargo): Promise<Arrival> {
      const taken = listed().some(({ id }) => id === record.voyage.id);
      const names = listed().map(({ name }) => name);
      const added = taken ? secondCopy(record, device.newId(), names) : record;
      return { record: await stow({ record: added, log }) };
    },

    /** Takes the file's crew and schedule, and merges the two logs. It also mends a copy that cannot be read. */
    async replace({ record, log }: Cargo): Promise<Arrival> {
      const before = await voyages.open(record.voyage.id);
      const stored = await stow({ record: before ? replacing(before, record) : record, log });
      // An old file of a voyage under way needs its coming watches planned.
      return { record: (await voyages.open(record.voyage.id)) ?? stored, before };
    },
  };
}

export type TransferStore = ReturnType<typeof createTransferStore>;
