import type { Fix } from '../../lib/geo/position';
import type { Clock } from '../clock/types';
import { fixWithin } from './timeLimit';
import type { LocationAccess, Locator, TrackingPlan } from './types';

export type LocalLocator = Locator & {
  /** What the user has allowed. */
  allowed: LocationAccess;
  /** What a request for one position returns. Without it, the request times out. */
  answer: Fix | null;
  /** The registered task, which outlives the process. */
  task: TrackingPlan | null;
  /** Each question and settings page shown to the user. */
  shown: string[];
};

export function createLocalLocator(clock: Clock): LocalLocator {
  const locator: LocalLocator = {
    allowed: { foreground: 'granted', always: true, precise: true, switchedOn: true },
    answer: null,
    task: null,
    shown: [],
    worksLocked: true,
    access: async () => ({ ...locator.allowed }),
    ask: async (scope) => void locator.shown.push(scope),
    openSettings: async (page) => void locator.shown.push(page),
    position: (timeoutMs) =>
      fixWithin(clock, timeoutMs, locator.answer ? Promise.resolve(locator.answer) : new Promise(() => undefined)),
    async startTask(plan) {
      if (locator.allowed.foreground !== 'granted') throw new Error('Location is not allowed');
      locator.task = plan;
    },
    async stopTask() {
      locator.task = null;
    },
  };
  return locator;
}
