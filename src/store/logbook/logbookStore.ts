import type { Core } from '../core';

export function createLogbookStore(_deps: Core & Record<'tracking' | 'weather', unknown>) {
  return {};
}
