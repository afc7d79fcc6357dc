import type { Core } from '../core';

export function createWeatherStore(_deps: Core & Record<'tracking', unknown>) {
  return {};
}
