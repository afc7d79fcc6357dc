import { z } from 'zod';

import { afterChange, NEVER_SENT, standingSchema, type Change, type Standing } from '../../lib/backup/standing';
import type { Core } from '../core';
import type { LogbookStore } from '../logbook/logbookStore';
import { createStoredState } from '../storage/storedState';

const format = { version: 1, schema: z.record(z.string(), standingSchema) };

/** Each voyage's standing. It follows changes with backup off too, so that turning it on again misses none. */
export function createStandings(deps: Core & { logbook: LogbookStore }) {
  const { services, lifecycle, voyages, logbook } = deps;
  const { state, patch, isLoaded } = createStoredState<Record<string, Standing>>(deps, 'backup', format, {});
  const unnoted = new Map<string, Change | 'deleted'>();
  const sinceReading = new Map<string, Change>();
  const of = (id: string) => state.getState()[id] ?? NEVER_SENT;

  function update(ids: string[], change: (standing: Standing) => Standing): Promise<unknown> {
    const changed = ids.map((id) => [id, change(of(id))] as const).filter(([id, next]) => next !== of(id));
    return changed.length > 0 ? patch(Object.fromEntries(changed)) : Promise.resolve();
  }

  /** Changes wait here while the standings are not loaded. */
  function noteChanges() {
    if (!isLoaded()) return;
    for (const [id, change] of unnoted) {
      void update([id], (standing) => {
        if (change !== 'deleted') return afterChange(standing, change, services.clock.now());
        // The voyage may come back from someone else's file, without this phone's log.
        return standing.savedAt === null ? standing : { ...standing, state: 'kept' };
      });
    }
    unnoted.clear();
  }

  function hear(id: string, change: Change | 'deleted') {
    if (change !== 'logUnderWay' || !unnoted.has(id)) unnoted.set(id, change);
    if (change !== 'deleted' && sinceReading.get(id) !== 'edit') sinceReading.set(id, change);
    noteChanges();
  }

  voyages.onChange((id, after) => hear(id, after ? 'edit' : 'deleted'));
  logbook.onChange((id) => hear(id, id === voyages.list.getState().activeId ? 'logUnderWay' : 'edit'));
  lifecycle.on('load', noteChanges);
  lifecycle.on('upkeep', noteChanges);

  return {
    state,
    isLoaded,
    of,
    update,
    /** Call it before reading a voyage. The function it returns marks that reading as the one that is backed up. */
    beginUpload(id: string) {
      sinceReading.delete(id);
      return (upload: Pick<Standing, 'sizeBytes' | 'damagedRecords'>) => {
        const now = services.clock.now();
        const saved: Standing = { ...NEVER_SENT, ...upload, state: 'saved', savedAt: now };
        const missed = sinceReading.get(id);
        if (!voyages.list.getState().summaries.some((listed) => listed.id === id)) saved.state = 'kept';
        return update([id], () => (missed ? afterChange(saved, missed, now) : saved));
      };
    },
  };
}

export type Standings = ReturnType<typeof createStandings>;
