import { createStore } from 'zustand/vanilla';

import { createSerial } from '../../lib/async/serial';
import { FIX_INTERVAL_MS, isRealFix } from '../../lib/geo/fixes';
import type { Fix } from '../../lib/geo/position';
import { FIX_WINDOW_MS } from '../../lib/log/bestFix';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/spans';
import type { DeliverFixes, TrackingPurpose } from '../../services/location/types';
import type { Core } from '../core';
import { mendAccess, type LocationNeed } from './locationAccess';
import { createTaskControl, type TaskStatus } from './taskControl';

const POSITION_TIMEOUT_MS = 30 * SECOND_MS;
const FRESH_MS = 15 * SECOND_MS;

type TrackingState = TaskStatus & {
  lastFix: Fix | null;
  /** How many requests for a position are open. */
  locating: number;
};

/** The phone's position, for the logbook and the anchor watch. */
export function createTrackingStore(core: Core) {
  const { services, lifecycle, vault, settings } = core;
  const { locator, clock, crashes } = services;
  const state = createStore<TrackingState>(() => ({ access: null, task: 'off', lastFix: null, locating: 0 }));
  const { wanted, reconcile } = createTaskControl(core, (status) => state.setState(status));
  const handlers: Partial<Record<TrackingPurpose, DeliverFixes>> = {};
  // A queue each, so that slow logging never holds up the alarm.
  const queues = { anchor: createSerial(), log: createSerial() };
  let cancelPoll: (() => void) | undefined;

  function remember(fixes: readonly Fix[]) {
    const latestAt = clock.now() + MINUTE_MS;
    const known = state.getState().lastFix;
    let lastFix = known && known.at <= latestAt ? known : null;
    for (const fix of fixes) if (isRealFix(fix) && fix.at <= latestAt && fix.at > (lastFix?.at ?? 0)) lastFix = fix;
    if (lastFix !== known) state.setState({ lastFix });
  }

  async function deliver(fixes: Fix[]): Promise<void> {
    await lifecycle.ready();
    remember(fixes);
    await queues.anchor(async () => handlers.anchor?.(fixes)).catch(crashes.report);
    await queues.log(() => lifecycle.upkeep().then(() => handlers.log?.(fixes))).catch(crashes.report);
    // The process may be destroyed as soon as this returns.
    await vault.flush();
  }

  async function locate(timeoutMs = POSITION_TIMEOUT_MS): Promise<Fix | null> {
    const askedAt = clock.now();
    const count = (change: number) => state.setState(({ locating }) => ({ locating: locating + change }));
    count(1);
    try {
      // A browser would put its question here, out of context.
      const fix = (await locator.access()).foreground === 'granted' ? await locator.position(timeoutMs) : null;
      if (!fix || !isRealFix(fix) || fix.at < askedAt - FIX_WINDOW_MS) return null;
      remember([fix]);
      lifecycle.spawn(deliver([fix]));
      return fix.at >= askedAt - FRESH_MS ? fix : null;
    } finally {
      count(-1);
    }
  }

  /** Without the task, an open app still follows the boat. */
  function poll() {
    cancelPoll?.();
    const purpose = wanted.anchor ? 'anchor' : wanted.log ? 'log' : null;
    if (!purpose || !lifecycle.state.getState().inFront) return;
    const { task, locating } = state.getState();
    if (task !== 'running' && locating === 0) lifecycle.spawn(locate());
    cancelPoll = clock.after(FIX_INTERVAL_MS[purpose], poll);
  }

  async function renew(restart = false) {
    await reconcile(restart);
    poll();
  }

  async function afterAsking(question: Promise<void>) {
    await question.catch(crashes.report);
    await renew(true);
    return locator.access();
  }

  lifecycle.on('open', () => renew(true));
  lifecycle.on('close', poll);
  lifecycle.on('upkeep', () => reconcile());
  settings.state.subscribe((now, before) => {
    if (now.backgroundTracking !== before.backgroundTracking && lifecycle.state.getState().loaded) void renew();
  });

  return {
    state,
    /** The entry of the background task. It works in a fresh process with no screen. */
    deliver,
    /** One fresh fix, or null. The handlers get it too. */
    locate,
    /** Takes a stored fix as the last known, unless a newer one is. */
    remember,
    /** The handler gets each batch as it arrived, one at a time. */
    onFixes(purpose: TrackingPurpose, handler: DeliverFixes): void {
      handlers[purpose] = handler;
    },
    /** Not stored: each store says it again when it loads. */
    async want(purpose: TrackingPurpose, on: boolean): Promise<void> {
      if (wanted[purpose] === on) return;
      wanted[purpose] = on;
      if (lifecycle.state.getState().loaded) await renew();
    },
    /** Only the system's question. */
    ask: (scope: 'foreground' | 'always') => afterAsking(locator.ask(scope)),
    /** For a button that mends a missing permission. */
    allow: (need: LocationNeed) => afterAsking(mendAccess(locator, need)),
    restart: () => renew(true),
  };
}

export type TrackingStore = ReturnType<typeof createTrackingStore>;
