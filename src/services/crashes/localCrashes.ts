import type { Crashes } from './types';

export type LocalCrashes = Crashes & { reported: unknown[] };

export function createLocalCrashes(): LocalCrashes {
  const reported: unknown[] = [];
  return { reported, report: (error) => void reported.push(error) };
}
