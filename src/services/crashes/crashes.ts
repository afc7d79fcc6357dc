import type { Crashes, CrashesConfig } from './types';

/** For phones and browsers alike. Sentry's code is loaded only when there is a DSN. */
export function createCrashes({ dsn }: CrashesConfig): Crashes {
  if (!dsn) return { report: () => undefined };
  const started = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => undefined);
  return { report: (error) => void started.then((capture) => capture?.(error)) };
}
