import { createStore } from 'zustand/vanilla';

import type { Fix, Position } from '../../lib/geo/position';
import { positionOf } from '../../lib/log/bestFix';
import { blankEntry, type ForecastWind, type LogEntry } from '../../lib/log/entry';
import type { Log } from '../../lib/log/log';
import { mergeEntries, mergeTracks } from '../../lib/log/merge';
import type { Core } from '../core';
import { createListeners } from '../listeners';
import type { TrackingStore } from '../tracking/trackingStore';
import { createAutoLog } from './autoLog';
import { byDay } from './byDay';
import { createLogReader } from './logReader';
import { dayOf } from './logRecords';
import { createLogShelf } from './logShelf';
import { createManualEntries } from './manualEntries';

type Deps = Core & {
  tracking: TrackingStore;
  weather: { windAt(at: number, position: Position): ForecastWind | null };
};

/** The log lives in storage and is read when it is shown. The state only counts its changes. */
export function createLogbookStore(deps: Deps) {
  const { services, weather } = deps;
  const state = createStore(() => ({ revision: 0 }));
  const listeners = createListeners<[voyageId: string]>(services.crashes);
  const shelf = createLogShelf(deps.vault, (voyageId) => {
    state.setState(({ revision }) => ({ revision: revision + 1 }));
    void listeners.tell(voyageId);
  });

  function withWind(entry: LogEntry): LogEntry {
    const wind = entry.position && !entry.wind ? weather.windAt(entry.at, entry.position) : null;
    return wind ? { ...entry, wind: { windKn: wind.windKn, dirDeg: wind.dirDeg } } : entry;
  }

  const autoLog = createAutoLog({ ...deps, shelf, withWind });
  const reader = createLogReader(shelf, services.clock);

  return {
    state,
    ...reader,
    ...createManualEntries({ ...deps, shelf, withWind }),

    /** Called after each stored change to a voyage's entries or track. */
    onChange: listeners.add,

    /** The same moment twice writes one entry. False if the write has to be retried. */
    addAnchorAlarm(voyageId: string, at: number, fix: Fix): Promise<boolean> {
      const entry = withWind({ ...blankEntry('anchorAlarm', at), position: positionOf(fix) });
      return shelf.editEntries(voyageId, dayOf(at), (stored) =>
        stored.some(({ id }) => id === entry.id) ? stored : [...stored, entry],
      );
    },

    /** Adds a log from a file to what is here, and loses nothing of either. False if a write has to be retried. */
    async mergeIn(voyageId: string, theirs: Log): Promise<boolean> {
      const saved: boolean[] = [];
      await autoLog.importing(voyageId, async () => {
        for (const [day, entries] of byDay(theirs.entries, ({ at }) => at)) {
          saved.push(await shelf.editEntries(voyageId, day, (stored) => mergeEntries(stored, entries)));
        }
        // Runs are measured across midnight, so the track is merged as a whole.
        const ours = (await reader.read(voyageId)).log.track;
        const track = mergeTracks(ours, theirs.track);
        const read = new Set(ours.map(({ at }) => at));
        for (const [day, points] of byDay(track, ({ at }) => at)) {
          const whole = (stored: Log['track']) =>
            stored.every(({ at }) => read.has(at)) ? points : mergeTracks(stored, points);
          saved.push(await shelf.editTrack(voyageId, day, whole));
        }
        return track.at(-1);
      });
      // Makes the summaries now, so that the logbook opens at once.
      await reader.totals(voyageId);
      return saved.every(Boolean);
    },
  };
}

export type LogbookStore = ReturnType<typeof createLogbookStore>;
