import { z } from 'zod';

import type { Vault } from './storage/vault';
import { voyagePrefix } from './voyages/voyageKeys';

const format = { version: 1, schema: z.object({ zones: z.string() }) };
const keyOf = (voyageId: string) => `${voyagePrefix(voyageId)}declined-clock`;

/** The ship's and the phone's zone when this phone last declined to move a voyage's clock, or null. */
export async function readDeclinedClock(vault: Vault, voyageId: string): Promise<string | null> {
  return (await vault.read(keyOf(voyageId), format)).value?.zones ?? null;
}

export const declineClock = (vault: Vault, voyageId: string, zones: string): Promise<boolean> =>
  vault.write(keyOf(voyageId), format, { zones });
