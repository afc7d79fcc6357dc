import type { Network } from './types';

export type LocalNetwork = Network & {
  setOnline(online: boolean): void;
  /** Listeners die with their process. */
  dropListeners(): void;
};

export function createLocalNetwork(): LocalNetwork {
  let online = true;
  const listeners = new Set<(online: boolean) => void>();
  return {
    isOnline: async () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(next) {
      if (next === online) return;
      online = next;
      listeners.forEach((listener) => listener(online));
    },
    dropListeners: () => listeners.clear(),
  };
}
