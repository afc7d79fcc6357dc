import type { Network } from './types';

/** NetInfo's web version misses these events in Chromium, where it listens to `navigator.connection` alone. */
export function createNetwork(): Network {
  return {
    isOnline: async () => navigator.onLine,
    onChange(listener) {
      const listening = new AbortController();
      for (const event of ['online', 'offline']) {
        window.addEventListener(event, () => listener(navigator.onLine), { signal: listening.signal });
      }
      return () => listening.abort();
    },
  };
}
