import type { Crashes } from '../services/crashes/types';

/** Listeners that run one after another. One that fails is reported, and the rest still run. */
export function createListeners<Args extends unknown[] = []>(crashes: Crashes) {
  const listeners: ((...args: Args) => unknown)[] = [];
  return {
    add: (listener: (...args: Args) => unknown): void => void listeners.push(listener),
    async tell(...args: Args): Promise<void> {
      for (const listener of listeners) await (async () => listener(...args))().catch(crashes.report);
    },
  };
}
