import { decide, lostAt, quietUntil, type WatchEvent } from '../../lib/anchor/decide';
import { type AlarmKind, beginWatch, type Circle } from '../../lib/anchor/watch';
import type { Fix } from '../../lib/geo/position';
import { SECOND_MS } from '../../lib/time/spans';
import type { Core } from '../core';
import type { TrackingStore } from '../tracking/trackingStore';
import type { AnchorState } from './anchorState';
import { type createChecksStore, locationRefusal } from './checksStore';
import type { createHistoryStore } from './historyStore';
import type { createSignals } from './signals';
import type { createTestAlarm } from './testAlarm';
import type { createTrailStore } from './trailStore';
import { createWatchRecord } from './watchRecord';

type Deps = Core & {
  tracking: TrackingStore;
  state: AnchorState;
  signals: ReturnType<typeof createSignals>;
  checks: ReturnType<typeof createChecksStore>;
  history: ReturnType<typeof createHistoryStore>;
  trail: ReturnType<typeof createTrailStore>;
  test: ReturnType<typeof createTestAlarm>;
};

/** Without fixes, the watch still looks at the clock and the battery this often, wherever timers run. */
const LOOK_EVERY_MS = 15 * SECOND_MS;

/** The running watch. Memory rules: it decides and sounds first, and stores afterwards. */
export function createWatchStore(deps: Deps) {
  const { state, services, lifecycle, tracking, signals, checks, history, trail, test } = deps;
  const { clock, device, siren } = services;
  const record = createWatchRecord(deps);
  let known = false;
  /** Restored, with no fix since. A process that the system starts for a fix was not interrupted. */
  let resuming = false;
  let batteryReadAt = -Infinity;
  let cancelTimer: (() => void) | undefined;

  function wakeWhenDue() {
    const { watch } = state.getState();
    const now = clock.now();
    const times = [
      test.state.getState().dueAt,
      ...(watch ? [lostAt(watch), quietUntil(watch), now + LOOK_EVERY_MS] : []),
    ];
    const next = Math.min(...times.map((at) => (at !== null && at > now ? at : Infinity)));
    cancelTimer?.();
    if (next < Infinity) cancelTimer = clock.after(next - now, () => lifecycle.spawn(look()));
  }

  async function signal() {
    wakeWhenDue();
    await signals.match(state.getState().watch, test.state.getState().sounding);
  }

  async function take(events: WatchEvent[]) {
    let { watch } = state.getState();
    if (!watch) return signal();
    for (const event of events) {
      watch = decide(watch, event, clock.now());
      if (event.type === 'fix' && watch.evidence.trusted === event.fix) trail.add(watch.id, event.fix);
    }
    state.setState({ watch });
    await Promise.all([signal(), record.save(watch), history.note(watch)]);
  }

  async function look() {
    test.soundIfDue();
    await take([{ type: 'tick' }]);
    const due = lifecycle.state.getState().inFront || Math.abs(clock.now() - batteryReadAt) >= LOOK_EVERY_MS;
    if (!state.getState().watch || !due) return;
    batteryReadAt = clock.now();
    const { percent = null, charging = false } = (await checks.readBattery()) ?? {};
    if (percent !== null) await take([{ type: 'battery', percent, charging }]);
  }

  async function restore() {
    if (known) return;
    const reading = await record.read();
    // The user may have armed or stopped while storage was answering.
    if (known) return;
    known = reading.state !== 'unreadable';
    const watch = reading.value;
    if (!watch) return;
    resuming = true;
    signals.adopt(watch);
    state.setState({ watch, broken: false });
    lifecycle.spawn(siren.prepare());
    lifecycle.spawn(tracking.want('anchor', true));
    await trail.load(watch.id);
  }

  function noteRestart() {
    const { watch } = state.getState();
    if (watch && resuming) state.setState({ watch: { ...watch, restarted: true } });
  }

  async function resume() {
    await restore();
    noteRestart();
    if (!state.getState().watch && (await signals.areSet())) state.setState((now) => ({ broken: now.watch === null }));
  }

  lifecycle.on('load', async () => void (await Promise.all([history.load(), restore()])));
  lifecycle.on('open', resume);
  lifecycle.on('upkeep', () => restore().then(look).then(history.load));
  test.state.subscribe(() => lifecycle.spawn(signal()));
  tracking.onFixes('anchor', async (fixes) => {
    await restore();
    // A fix may overtake the opening.
    if (lifecycle.state.getState().inFront) noteRestart();
    resuming &&= fixes.length === 0;
    // The next batch must not wait behind a write or a notification that hangs. The task itself still waits for both:
    // for the notifications in the upkeep that follows, and for the writes when it flushes.
    lifecycle.spawn(take(fixes.map((fix) => ({ type: 'fix', fix }))));
  });

  return {
    state,
    async arm(circle: Circle, boat: Fix | null = null): Promise<'armed' | 'location' | 'precise'> {
      await lifecycle.ready();
      const refusal = locationRefusal(await services.locator.access());
      if (refusal) return refusal;
      known = true;
      resuming = false;
      batteryReadAt = -Infinity;
      state.setState({ watch: beginWatch(device.newId(), circle, boat, clock.now()), broken: false });
      lifecycle.spawn(siren.prepare());
      await Promise.all([look(), tracking.want('anchor', true)]);
      return 'armed';
    },
    dismiss: (kind: AlarmKind) => take([{ type: 'dismiss', kind }]),
    async reshape(change: Partial<Circle>) {
      const { watch } = state.getState();
      if (watch) await take([{ type: 'reshape', circle: { ...watch, ...change } }]);
    },
    acknowledgeBlind: () => take([{ type: 'acknowledgeBlind' }]),
    async stop() {
      known = true;
      state.setState({ watch: null, broken: false });
      signals.release();
      await Promise.all([signal(), record.erase(), trail.erase(), tracking.want('anchor', false)]);
    },
  };
}

export type WatchStore = ReturnType<typeof createWatchStore>;
