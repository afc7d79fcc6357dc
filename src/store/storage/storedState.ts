import { createStore } from 'zustand/vanilla';

import type { Lifecycle } from '../lifecycle';
import type { RecordFormat } from './recordFormat';
import type { Vault } from './vault';

/**
 * A small record kept in memory and in storage. A change is stored as a patch on what storage holds, so the defaults
 * that stand in for a record that could not be read never replace it, and the reading is tried again at each upkeep.
 */
export function createStoredState<Value extends object>(
  { vault, lifecycle }: { vault: Vault; lifecycle: Lifecycle },
  key: string,
  format: RecordFormat<Value>,
  defaults: Value,
) {
  const state = createStore<Value>(() => defaults);
  let patches: Partial<Value> = {};
  let loaded = false;

  async function load() {
    if (loaded) return;
    const reading = await vault.read(key, format);
    loaded = reading.state !== 'unreadable';
    if (reading.value) state.setState({ ...reading.value, ...patches });
  }
  lifecycle.on('load', load);
  lifecycle.on('upkeep', load);

  return {
    state,
    /** False while the defaults stand in for a record that could not be read. */
    isLoaded: () => loaded,
    patch(changes: Partial<Value>): Promise<boolean> {
      patches = { ...patches, ...changes };
      state.setState(changes);
      return vault.update(key, format, (stored) => ({ ...(stored ?? state.getState()), ...changes }));
    },
  };
}
