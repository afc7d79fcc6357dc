import type { Fix } from '../../lib/geo/position';
import { SECOND_MS } from '../../lib/time/spans';
import { systemClock } from '../clock/systemClock';
import { pageTask } from './pageTask';
import { fixWithin } from './timeLimit';
import type { Locator } from './types';

// A browser's own watch reports only changes, so a boat at rest would look like lost GPS. Ask again and again.
const POLL_MS = { log: 30 * SECOND_MS, anchor: 2 * SECOND_MS };
const POLL_TIMEOUT_MS = 20 * SECOND_MS;

function freshFix(timeout: number): Promise<Fix | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      // With no cache allowed the fix is of this moment, and browsers disagree on the clock behind its own timestamp.
      ({ coords }) =>
        resolve({ at: systemClock.now(), lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
      () => resolve(null),
      { enableHighAccuracy: true, maximumAge: 0, timeout },
    ),
  );
}

const permission = async () => (await navigator.permissions.query({ name: 'geolocation' })).state;

export function createLocator(): Locator {
  let poller: ReturnType<typeof setInterval> | undefined;
  let waiting = false;

  async function poll() {
    if (waiting) return;
    waiting = true;
    const fix = await freshFix(POLL_TIMEOUT_MS);
    waiting = false;
    await pageTask.deliver?.(fix ? [fix] : []);
  }

  return {
    worksLocked: false,
    async access() {
      const state = await permission();
      const granted = state === 'granted';
      const foreground = granted ? 'granted' : state === 'prompt' ? 'askable' : 'refused';
      return { foreground, always: granted, precise: granted, switchedOn: true };
    },
    // A browser shows its question on the first request.
    ask: async () => void (await freshFix(POLL_TIMEOUT_MS)),
    // A page cannot open the browser's settings.
    openSettings: async () => undefined,
    position: (timeoutMs) => fixWithin(systemClock, timeoutMs, freshFix(timeoutMs)),
    async startTask({ purpose }) {
      clearInterval(poller);
      // Polling would make the browser put its question before the app has said why.
      if ((await permission()) !== 'granted') throw new Error('Location is not allowed');
      poller = setInterval(poll, POLL_MS[purpose]);
      void poll();
    },
    stopTask: async () => clearInterval(poller),
  };
}
