import type { Core } from '../core';

export function createTransferStore(_deps: Core & Record<'logbook', unknown>) {
  return {};
}
