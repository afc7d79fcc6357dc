import { z } from 'zod';

import { ALARM_KINDS, type AnchorWatch } from '../../lib/anchor/watch';
import { metresBetween } from '../../lib/geo/position';
import type { Core } from '../core';
import type { LogbookStore } from '../logbook/logbookStore';
import { type AnchorState, type PastAlarm, pastAlarmSchema } from './anchorState';

const KEY = 'anchor/history';
const MOST_ENTRIES = 100;

const format = { version: 1, schema: z.array(pastAlarmSchema) };

const holds = (entries: PastAlarm[], { at, kind }: Omit<PastAlarm, 'distanceM'>) =>
  entries.some((entry) => entry.at === at && entry.kind === kind);

const joined = (entries: PastAlarm[], more: PastAlarm[]) =>
  [...entries, ...more.filter((entry) => !holds(entries, entry))].sort((a, b) => a.at - b.at).slice(-MOST_ENTRIES);

/** Keeps each alarm once. A drag also goes into the logbook of the active voyage. */
export function createHistoryStore({
  vault,
  voyages,
  logbook,
  state,
}: Core & { logbook: LogbookStore; state: AnchorState }) {
  let loaded = false;
  const remember = (more: PastAlarm[]) => state.setState(({ history }) => ({ history: joined(history, more) }));

  async function record(watch: AnchorWatch, kind: PastAlarm['kind'], at: number) {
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
    async load() {
      if (loaded) return;
      const reading = await vault.read(KEY, format);
      loaded = reading.state !== 'unreadable';
      remember(reading.value ?? []);
    },
    async note(watch: AnchorWatch) {
      const begun = ALARM_KINDS.flatMap((kind) => {
        const at = watch.alarms[kind]?.since;
        return at === undefined || holds(state.getState().history, { at, kind }) ? [] : [record(watch, kind, at)];
      });
      await Promise.all(begun);
    },
  };
}
