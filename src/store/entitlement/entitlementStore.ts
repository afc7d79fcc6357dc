import { z } from 'zod';

import type { Purchase } from '../../services/billing/types';
import type { Core } from '../core';
import { createStoredState } from '../storage/storedState';

const format = { version: 1, schema: z.object({ pro: z.boolean() }) };

export function createEntitlementStore(core: Core & { install: unknown }) {
  const { state, patch } = createStoredState(core, 'entitlement', format, { pro: false });

  async function adopt(purchase: Purchase): Promise<'granted' | 'none' | 'unavailable'> {
    if (typeof purchase === 'string') return purchase;
    await patch({ pro: true });
    return 'granted';
  }

  return {
    state,
    buy: async () => adopt(await core.services.billing.buy()),
    restore: async () => adopt(await core.services.billing.restore()),
  };
}
