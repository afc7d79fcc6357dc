import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { ALARM_KINDS, type AnchorWatch } from '../../lib/anchor/watch';
import { metresBetween } from '../../lib/geo/position';
import type { Core } from '../core';
import type { LogbookStore } from '../logbook/logbookStore';

const KEY = 'anchor/history';
const MOST_ENTRIES = 100;

const entrySchema = z.object({ at: z.number(), kind: z.enum(ALARM_KINDS), distanceM: z.number().nullable() });
const format = { version: 1, schema: z.array(entrySchema) };
type Entry = z.infer<typeof entrySchema>;

const holds = (entries: Entry[], { at, kind }: Omit<Entry, 'distanceM'>) =>
  entries.some((entry) => entry.at === at && entry.kind === kind);

const joined = (entries: Entry[], more: Entry[]) =>
  [...entries, ...more.filter((entry) => !holds(entries, entry))].sort((a, b) => a.at - b.at).slice(-MOST_ENTRIES);

/** The moment each alarm first sounded, oldest first. A drag also goes into the logbook of the active voyage. */
export function createHistoryStore({ vault, voyages, logbook }: Core & { logbook: LogbookStore }) {
  const state = createStore(() => ({ entries: [] as Entry[] }));
  const remember = (more: Entry[]) => state.setState(({ entries }) => ({ entries: joined(entries, more) }));

  async function record(watch: AnchorWatch, kind: Entry['kind'], at: number) {
    const fix = kind === 'drag' ? watch.evidence.latest : null;
    const entry = { at, kind, distanceM: fix && metresBetween(watch, fix) };
    remember([entry]);
    const { activeId } = voyages.list.getState();
    // The logbook is queued first: after a crash in between, both are written again, and it ignores a repeat.
    await Promise.all([
      fix && activeId && logbook.addAnchorAlarm(activeId, at, fix),
      vault.update(KEY, format, (stored = []) => joined(stored, [entry])),
    ]);
  }

  return {
    state,
    load: async () => remember((await vault.read(KEY, format)).value ?? []),
    async note(watch: AnchorWatch) {
      const begun = ALARM_KINDS.flatMap((kind) => {
        const at = watch.alarms[kind]?.since;
        return at === undefined || holds(state.getState().entries, { at, kind }) ? [] : [record(watch, kind, at)];
      });
      await Promise.all(begun);
    },
  };
}
