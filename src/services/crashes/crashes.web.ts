import type { Crashes, CrashesConfig } from './types';

/** Sentry's code is a file of its own, fetched only when there is a DSN. */
export function createCrashes({ dsn }: CrashesConfig): Crashes {
  if (!dsn) return { report: () => undefined };
  const started = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => undefined);
  return { report: (error) => void started.then((capture) => capture?.(error)) };
}
