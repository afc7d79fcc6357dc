import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { extendTrail, type TrailPoint } from '../../lib/anchor/trail';
import { type Fix, positionSchema } from '../../lib/geo/position';
import { MINUTE_MS } from '../../lib/time/spans';
import type { Core } from '../core';

const KEY = 'anchor/trail';
const format = {
  version: 1,
  schema: z.object({ watchId: z.string(), points: z.array(positionSchema.extend({ at: z.number() })) }),
};
const SAVE_EVERY_MS = 5 * MINUTE_MS;

/** The swing trail. No alarm depends on it, so it is saved seldom and nothing waits for it. */
export function createTrailStore({ vault, lifecycle }: Core) {
  const state = createStore(() => ({ watchId: '', points: [] as TrailPoint[] }));
  let savedUpTo = 0;
  const newestAt = () => state.getState().points.at(-1)?.at ?? 0;

  async function save() {
    if (newestAt() === savedUpTo) return;
    savedUpTo = newestAt();
    await vault.write(KEY, format, state.getState());
  }
  lifecycle.on('close', save);

  return {
    state,
    async load(watchId: string) {
      const { value } = await vault.read(KEY, format);
      state.setState({ watchId, points: value?.watchId === watchId ? value.points : [] });
      savedUpTo = newestAt();
    },
    add(watchId: string, fix: Fix) {
      const before = state.getState();
      const points = extendTrail(before.watchId === watchId ? before.points : [], fix);
      if (points === before.points) return;
      state.setState({ watchId, points });
      if (Math.abs(fix.at - savedUpTo) >= SAVE_EVERY_MS) void save();
    },
    erase() {
      state.setState({ points: [] });
      savedUpTo = 0;
      return vault.remove(KEY);
    },
  };
}
