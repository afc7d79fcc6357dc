import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { summarise, voyageSummarySchema, type VoyageSummary } from '../../lib/voyage/summary';
import { idSchema } from '../../lib/voyage/voyage';
import type { Vault } from '../storage/vault';
import type { VoyageShelf } from './voyageShelf';

const KEY = 'voyages';

const indexSchema = z.object({
  summaries: z.array(voyageSummarySchema),
  /** The voyage that this phone alerts and logs for. One from a file can be under way without being it. */
  activeId: idSchema.nullable(),
  /** Gone from the list, with records still to delete. */
  deleting: z.array(idSchema),
});
type Index = z.infer<typeof indexSchema>;

const format = { version: 1, schema: indexSchema };
const EMPTY: Index = { summaries: [], activeId: null, deleting: [] };

/** The list of voyages. Their heads are the truth, so it can be rebuilt from them. */
export function createVoyageIndex(vault: Vault, shelf: VoyageShelf) {
  /** Until `known`, an empty list does not mean that there are no voyages. */
  const state = createStore(() => ({ ...EMPTY, known: false }));
  /** A list rebuilt because the stored one could not be read. Until it is changed, each load tries that one again. */
  let standIn: Index | undefined;

  function change(apply: (index: Index) => Partial<Index>): Promise<boolean> {
    state.setState(apply);
    return vault.update(KEY, format, (stored) => {
      const index = stored ?? indexSchema.parse(state.getState());
      return { ...index, ...apply(index) };
    });
  }

  async function rebuild(): Promise<Index | undefined> {
    const summaries = (await shelf.heads())?.map(summarise).sort((a, b) => b.updatedAt - a.updatedAt);
    return summaries && { ...EMPTY, summaries, activeId: summaries.find((one) => one.status === 'active')?.id ?? null };
  }

  async function finishDeleting(id: string) {
    if (await shelf.purge(id)) await change((index) => ({ deleting: index.deleting.filter((other) => other !== id) }));
  }

  const without = (index: Index, id: string) => ({
    summaries: index.summaries.filter((one) => one.id !== id),
    activeId: index.activeId === id ? null : index.activeId,
    deleting: index.deleting.filter((other) => other !== id),
  });

  return {
    state,

    async load() {
      const before = state.getState();
      if (before.known && before !== standIn) return;
      const reading = await vault.read(KEY, format);
      if (before.known && (reading.state === 'unreadable' || state.getState() !== before)) return;
      const index = reading.state === 'missing' ? EMPTY : (reading.value ?? (await rebuild()));
      if (!index) return;
      state.setState({ ...index, known: true });
      if (reading.state === 'unreadable') standIn = state.getState();
      if (reading.state === 'damaged') await change(() => ({}));
      for (const id of index.deleting) await finishDeleting(id);
    },

    put: (summary: VoyageSummary, activate = false) =>
      change((index) => {
        const rest = without(index, summary.id);
        const active = summary.status === 'active' && (activate || index.activeId === summary.id);
        return { ...rest, summaries: [...rest.summaries, summary], activeId: active ? summary.id : rest.activeId };
      }),

    async remove(id: string) {
      const listed = await change((index) => {
        const rest = without(index, id);
        return { ...rest, deleting: [...rest.deleting, id] };
      });
      // If the list could not be stored, the next start finishes the job or finds the voyage whole.
      if (listed) await finishDeleting(id);
    },
  };
}
