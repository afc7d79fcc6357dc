import { z } from 'zod';

import { t } from '../../i18n/translate';
import { createSerial } from '../../lib/async/serial';
import { purchaseProofSchema, type PurchaseProof } from '../../lib/backup/api';
import { isDue } from '../../lib/time/isDue';
import { DAY_MS, HOUR_MS } from '../../lib/time/spans';
import type { Purchase } from '../../services/billing/types';
import type { Core } from '../core';
import type { InstallStore } from '../install/installStore';
import { createStoredState } from '../storage/storedState';

const CHECK_EVERY_MS = DAY_MS;
const RETRY_AFTER_MS = HOUR_MS;

const schema = z.object({
  pro: z.boolean(),
  /** Kept after a refusal, so that one given in error, or for a payment still on its way, mends itself. */
  proof: purchaseProofSchema.nullable(),
  verifiedAt: z.number().nullable(),
  checkAt: z.number(),
});
const FREE: z.infer<typeof schema> = { pro: false, proof: null, verifiedAt: null, checkAt: 0 };

type Outcome = 'granted' | 'none' | 'unavailable';

/** Pro is granted at once and never expires. Only a refusal takes it away. */
export function createEntitlementStore(deps: Core & { install: InstallStore }) {
  const { lifecycle, install } = deps;
  const { backend, billing, clock, network, toaster } = deps.services;
  const { state, patch, isLoaded } = createStoredState(deps, 'entitlement', { version: 1, schema }, FREE);
  const inTurn = createSerial();
  const isHeld = (proof: PurchaseProof) => proof.token === state.getState().proof?.token;

  async function verify(proof: PurchaseProof) {
    await patch({ checkAt: clock.now() + RETRY_AFTER_MS });
    const installId = await install.id();
    const answer = installId && (await backend.verifyPurchase(installId, proof));
    if (!answer || !isHeld(proof) || (!answer.ok && answer.problem !== 'refused')) return;
    const verdict = answer.ok ? answer.value : { pro: false, verifiedAt: clock.now() };
    if (state.getState().pro && !verdict.pro) toaster.show('danger', t('backup.proRemoved'));
    await patch({ ...verdict, checkAt: clock.now() + CHECK_EVERY_MS });
  }

  function verifyIfDue() {
    const check = async () => {
      const { proof, checkAt } = state.getState();
      if (proof && isDue(checkAt, clock.now(), CHECK_EVERY_MS) && (await network.isOnline())) await verify(proof);
    };
    if (backend.isSetUp) lifecycle.spawn(inTurn(check));
  }

  async function adopt(purchase: Purchase): Promise<Outcome> {
    if (typeof purchase === 'string') return purchase;
    await patch({ pro: true, proof: purchase, verifiedAt: null, checkAt: 0 });
    verifyIfDue();
    return 'granted';
  }

  /** A payment may go through while the app is closed, and Google refunds one that we never hear of. */
  async function adoptUnseen() {
    if (!isLoaded() || state.getState().pro || !(await billing.isPro())) return;
    const purchase = await billing.restore();
    if (typeof purchase !== 'string' && !isHeld(purchase)) await adopt(purchase);
  }

  lifecycle.on('open', () => lifecycle.spawn(adoptUnseen()));
  lifecycle.on('upkeep', verifyIfDue);
  network.onChange(verifyIfDue);

  return {
    state,
    buy: async () => adopt(await billing.buy()),
    async restore(): Promise<Outcome> {
      const purchase = await billing.restore();
      if (typeof purchase === 'string' || !isHeld(purchase)) return adopt(purchase);
      // A purchase that was refused comes back only on the server's word.
      if (!state.getState().pro) await inTurn(() => verify(purchase));
      return state.getState().pro ? 'granted' : 'none';
    },
  };
}
