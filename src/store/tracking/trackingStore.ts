import type { Fix } from '../../lib/geo/position';
import type { Core } from '../core';

export function createTrackingStore({ lifecycle, vault }: Core) {
  return {
    async deliver(_fixes: Fix[]) {
      await lifecycle.upkeep();
      await vault.flush();
    },
  };
}
