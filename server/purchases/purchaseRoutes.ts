import type { FastifyInstance } from 'fastify';

import { purchaseProofSchema, verdictSchema } from '../../src/lib/backup/api';
import { SECOND_MS } from '../../src/lib/time/spans';
import { ApiError } from '../errors';
import type { PurchaseChecks } from './purchaseChecks';

/** For all of a check's calls together, and shorter than the app waits for us. */
const STORE_TIMEOUT_MS = 10 * SECOND_MS;
const LONGEST_BODY_BYTES = 16_384;

export async function purchaseRoutes(api: FastifyInstance, { checks }: { checks: PurchaseChecks }): Promise<void> {
  api.post('/entitlement/verify', { bodyLimit: LONGEST_BODY_BYTES }, async (request) => {
    const proof = purchaseProofSchema.safeParse(request.body).data;
    if (!proof) {
      throw new ApiError(
        'invalid',
        'Send {platform, token}: "ios", "android" or "local", and up to 4096 ASCII characters.',
      );
    }
    const check = checks[proof.platform];
    if (!check) throw new ApiError('unavailable', `Purchases on "${proof.platform}" are not configured.`);
    const pro = await check(proof.token, AbortSignal.timeout(STORE_TIMEOUT_MS));
    return verdictSchema.encode({ pro, verifiedAt: Date.now() });
  });
}
