import type { Core } from '../core';
import type { LogbookStore } from '../logbook/logbookStore';
import type { TrackingStore } from '../tracking/trackingStore';
import { createAnchorState } from './anchorState';
import { createChecksStore } from './checksStore';
import { createHistoryStore } from './historyStore';
import { createSetupStore } from './setupStore';
import { createSignals } from './signals';
import { createTestAlarm } from './testAlarm';
import { createTrailStore } from './trailStore';
import { createWatchStore } from './watchStore';

/** The anchor watch knows nothing of voyages or Pro, so that nothing but `stop` can end it. */
export function createAnchorStore(deps: Core & { tracking: TrackingStore; logbook: LogbookStore }) {
  const state = createAnchorState();
  const signals = createSignals(deps);
  const checks = createChecksStore({ ...deps, signals });
  const history = createHistoryStore({ ...deps, state });
  const trail = createTrailStore(deps);
  const test = createTestAlarm(deps);
  const watch = createWatchStore({ ...deps, state, signals, checks, history, trail, test });
  const setup = createSetupStore({ ...deps, watch });
  return { ...watch, setup, checks, trail, test };
}
