import { createStore, delMany, getMany, keys, setMany, type UseStore } from 'idb-keyval';

import type { KeyValue } from './types';

/** What release 0.1.0 kept in localStorage. Other programs may have been served from the same address. */
const FORMER_KEY = /^(settings|voyages|weather|install|entitlement|backup|aside-untold)$|^(voyage|anchor|aside)\//;

/** The copy is one transaction, and the originals go only after it. Records that are here already are never replaced. */
async function carryOver(store: UseStore) {
  const former = Object.entries(localStorage).filter(([key]) => FORMER_KEY.test(key));
  if (former.length === 0 || (await keys(store)).length > 0) return;
  await setMany(former, store);
  for (const [key] of former) localStorage.removeItem(key);
}

/** IndexedDB, since a long voyage's log does not fit into localStorage. */
export function createKeyValue(): KeyValue {
  const store = createStore('crew-watch', 'records');
  let carried: Promise<void> | undefined;

  async function opened() {
    await (carried ??= carryOver(store).catch((error: unknown) => {
      carried = undefined;
      throw error;
    }));
    return store;
  }

  return {
    get: async (wanted) => (await getMany<string | undefined>([...wanted], await opened())).map((text) => text ?? null),
    set: async (entries) => setMany(entries, await opened()),
    remove: async (unwanted) => delMany([...unwanted], await opened()),
    keys: async () => keys<string>(await opened()),
  };
}
