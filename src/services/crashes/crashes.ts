import type { Crashes, CrashesConfig } from './types';

export function createCrashes({ dsn }: CrashesConfig): Crashes {
  if (!dsn) return { report: () => undefined };
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only with a DSN, and in time for a crash at start-up
  const { startSentry } = require('./sentry') as typeof import('./sentry');
  return { report: startSentry(dsn) };
}
