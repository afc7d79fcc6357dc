import type { Core } from '../core';

export function createInstallStore(_deps: Core) {
  return {};
}
