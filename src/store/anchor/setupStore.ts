import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { RADIUS_M } from '../../lib/anchor/radius';
import { isPlausible } from '../../lib/anchor/usable';
import type { Fix, Position } from '../../lib/geo/position';
import { SECOND_MS } from '../../lib/time/spans';
import type { Core } from '../core';
import { createStoredState } from '../storage/storedState';
import type { TrackingStore } from '../tracking/trackingStore';
import { locationRefusal } from './checksStore';
import type { WatchStore } from './watchStore';

const PATIENCE_MS = 30 * SECOND_MS;
const FRESH_MS = 10 * SECOND_MS;
const RETRY_MS = SECOND_MS;

const gearSchema = z.object({
  radiusM: z.number().min(RADIUS_M.least).max(RADIUS_M.most),
  boatLengthM: z.number().nullable(),
});
const gearFormat = { version: 1, schema: gearSchema };

/** From "Drop anchor here" until the watch starts, and the changes to its circle before and after. */
export function createSetupStore(deps: Core & { tracking: TrackingStore; watch: WatchStore }) {
  const { services, tracking, watch } = deps;
  const { clock, locator } = services;
  const state = createStore(() => ({ anchor: null as Position | null, boat: null as Fix | null }));
  /** Remembered from one night to the next. */
  const gear = createStoredState(deps, 'anchor/gear', gearFormat, { radiusM: RADIUS_M.usual, boatLengthM: null });

  /** A receiver's first answers are often cached or come from a mast, so it asks until a good one comes. */
  async function sight(patienceMs = PATIENCE_MS): Promise<Fix | null> {
    const until = clock.now() + patienceMs;
    while (clock.now() < until) {
      const fix = await tracking.locate(until - clock.now());
      if (fix && isPlausible(fix, clock.now()) && clock.now() - fix.at <= FRESH_MS) {
        state.setState({ boat: fix });
        return fix;
      }
      await new Promise<void>((resolve) => clock.after(RETRY_MS, resolve));
    }
    return null;
  }

  return {
    state,
    gear,
    sight,
    async drop(): Promise<'dropped' | 'location' | 'precise' | 'noFix'> {
      await tracking.ask('foreground');
      const refusal = locationRefusal(await locator.access());
      if (refusal) return refusal;
      const fix = await sight();
      if (!fix) return 'noFix';
      state.setState({ anchor: { lat: fix.lat, lon: fix.lon } });
      return 'dropped';
    },
    forget: () => state.setState({ anchor: null, boat: null }),
    async moveAnchor({ lat, lon }: Position) {
      if (state.getState().anchor) state.setState({ anchor: { lat, lon } });
      await watch.reshape({ lat, lon });
    },
    async setRadius(radiusM: number) {
      await Promise.all([watch.reshape({ radiusM }), gear.patch({ radiusM })]);
    },
    async start() {
      const { anchor, boat } = state.getState();
      if (!anchor) return 'noFix';
      const outcome = await watch.arm({ ...anchor, radiusM: gear.state.getState().radiusM }, boat);
      if (outcome === 'armed') state.setState({ anchor: null, boat: null });
      return outcome;
    },
  };
}
