import type { Clock } from './types';

type Timer = { at: number; run: () => unknown };

export type LocalClock = Clock & {
  /** Moves on to `at`, firing each timer on the way at its own moment and letting its promises run. */
  advanceTo(at: number): Promise<void>;
  /** Sets the time without firing anything, as a user does who changes the phone's clock. */
  set(at: number): void;
  /** Timers die with their process. */
  dropTimers(): void;
};

/** Lets every promise chain run until it has ended or waits for a timer. */
export const drainPromises = () => new Promise<void>((resolve) => setImmediate(resolve));

export function createLocalClock(start: number): LocalClock {
  let now = start;
  const timers = new Set<Timer>();

  function firstDue(until: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of timers) if (timer.at <= until && (!first || timer.at < first.at)) first = timer;
    return first;
  }

  return {
    now: () => now,
    after(ms, run) {
      const timer = { at: now + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advanceTo(at) {
      for (let timer = firstDue(at); timer; timer = firstDue(at)) {
        timers.delete(timer);
        now = Math.max(now, timer.at);
        timer.run();
        await drainPromises();
      }
      now = Math.max(now, at);
    },
    set(at) {
      now = at;
    },
    dropTimers: () => timers.clear(),
  };
}
