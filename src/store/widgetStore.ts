import type { Core } from './core';

export function createWidgetStore(_deps: Core) {
  return {};
}
