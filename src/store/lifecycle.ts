import { createStore } from 'zustand/vanilla';

import { chooseLanguage } from '../i18n/translate';
import type { Work } from '../lib/async/work';
import { SECOND_MS } from '../lib/time/spans';
import type { Services } from '../services/services';
import { createListeners } from './listeners';

/**
 * - `load`: once in each process, with or without a screen, before anything else.
 * - `open` and `close`: the app comes to the front, or leaves it.
 * - `upkeep`: after each `open`, twice a minute in front, and with each batch of fixes. It must be cheap when idle.
 */
type Moment = 'load' | 'open' | 'close' | 'upkeep';

const UPKEEP_EVERY_MS = 30 * SECOND_MS;
const LONGEST_SLICE_MS = 16;

/** Tells the stores when to act. Handlers run one after another, so start slow things (GPS, network) with `spawn`. */
export function createLifecycle({ clock, crashes, device }: Pick<Services, 'clock' | 'crashes' | 'device'>) {
  const state = createStore(() => ({ inFront: false, loaded: false, timeZone: device.timeZone() }));
  const moment = () => createListeners(crashes);
  const moments = { load: moment(), open: moment(), close: moment(), upkeep: moment() };
  let loading: Promise<void> | undefined;
  let cancelTick: (() => void) | undefined;
  chooseLanguage(device.languages());

  const spawn = (work: Promise<unknown>): void => void work.catch(crashes.report);

  const ready = () => (loading ??= moments.load.tell().then(() => state.setState({ loaded: true })));

  async function upkeep() {
    await ready();
    const timeZone = device.timeZone();
    if (timeZone !== state.getState().timeZone) state.setState({ timeZone });
    await moments.upkeep.tell();
  }

  function keepTicking() {
    cancelTick?.();
    cancelTick = clock.after(UPKEEP_EVERY_MS, () => {
      keepTicking();
      spawn(upkeep());
    });
  }

  /** Lets the screen draw. Android freezes timers in the background, so leaving the front ends the pause too. */
  const breathe = () =>
    new Promise<void>((resolve) => {
      const resume = () => (unsubscribe(), resolve());
      const unsubscribe = state.subscribe(resume);
      clock.after(0, resume);
    });

  return {
    state,
    on: (when: Moment, handler: () => unknown) => moments[when].add(handler),
    /** Runs `load` if it has not run. Never await it inside a `load` handler. */
    ready,
    upkeep,
    /** For work that nobody waits for. An unexpected error is reported. */
    spawn,
    async open() {
      state.setState({ inFront: true });
      keepTicking();
      await ready();
      await moments.open.tell();
      await upkeep();
    },
    async close() {
      state.setState({ inFront: false });
      cancelTick?.();
      await ready();
      await moments.close.tell();
    },
    /** Runs a long computation in slices, so that it never freezes the screen. */
    async pace<Result>(work: Work<Result>, onPause?: () => void): Promise<Result> {
      let sliceStart = clock.now();
      for (let step = work.next(); ; step = work.next()) {
        if (step.done) return step.value;
        if (!state.getState().inFront || clock.now() - sliceStart < LONGEST_SLICE_MS) continue;
        onPause?.();
        await breathe();
        sliceStart = clock.now();
      }
    },
  };
}

export type Lifecycle = ReturnType<typeof createLifecycle>;
