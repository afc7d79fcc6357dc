import type { Core } from '../core';

export function createAnchorStore(_deps: Core & Record<'tracking' | 'logbook', unknown>) {
  return {};
}
