import { DEFAULT_PREFERENCES, preferencesSchema } from '../lib/settings/settings';
import type { Services } from '../services/services';
import { createLifecycle } from './lifecycle';
import { createStoredState } from './storage/storedState';
import { createVault } from './storage/vault';
import { createVoyageStore } from './voyages/voyageStore';

const settingsFormat = { version: 1, schema: preferencesSchema };

/** What every other store builds on. */
export function createCore(services: Services) {
  const lifecycle = createLifecycle(services);
  const vault = createVault(services);
  lifecycle.on('open', vault.announceSetAside);
  // Timers are frozen in the background, so this is where a locked phone retries its failed writes.
  lifecycle.on('upkeep', vault.flush);
  const settings = createStoredState({ vault, lifecycle }, 'settings', settingsFormat, DEFAULT_PREFERENCES);
  const voyages = createVoyageStore({ services, vault, lifecycle });
  return { services, lifecycle, vault, settings, voyages };
}

export type Core = ReturnType<typeof createCore>;
