import { z } from 'zod';

import { askStore, noAnswer, type PurchaseCheck, type StoreReply } from './askStore';
import { createGoogleSignIn } from './googleSignIn';

type GoogleSettings = { productId: string; packageName: string; accountJson: string; apiUrl: string };

const purchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({ refundableQuantity: z.number().optional() }).optional(),
    }),
  ),
  acknowledgementState: z.string().optional(),
});
const errorSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

/** The status alone does not tell: a 404 is also what a mistyped package name gets. */
function blamesToken({ status, body }: StoreReply): boolean {
  const errors = errorSchema.safeParse(body).data?.error.errors ?? [];
  return [400, 404, 410].includes(status) && errors.some(({ reason }) => /^invalid$|purchaseToken/i.test(reason));
}

export async function createGoogleCheck(settings: GoogleSettings): Promise<PurchaseCheck> {
  const signIn = await createGoogleSignIn(settings.accountJson);
  const purchases = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;

  return async (token, signal) => {
    // Escaping leaves dots alone, and "." or ".." would change the path.
    if (/^\.+$/.test(token)) return false;
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const headers = { authorization: `Bearer ${await signIn.accessToken(signal)}`, 'content-type': 'application/json' };

    const reply = await askStore(`${purchases}/productsv2/${tokenPath}`, { headers, signal });
    if (blamesToken(reply)) return false;
    if (reply.status === 401) signIn.forget();
    if (reply.status !== 200) throw noAnswer('Google Play', reply);

    const purchase = purchaseSchema.parse(reply.body);
    const item = purchase.productLineItem.find(({ productId }) => productId === settings.productId);
    const refunded = item?.productOfferDetails?.refundableQuantity === 0;
    if (!item || refunded || purchase.purchaseStateContext.purchaseState !== 'PURCHASED') return false;

    // Google refunds what is not acknowledged within three days. Failing here makes the app ask again soon.
    if (purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED') {
      const url = `${purchases}/products/${settings.productId}/${tokenPath}:acknowledge`;
      const acknowledged = await askStore(url, { method: 'POST', body: '{}', headers, signal });
      if (acknowledged.status >= 300) throw noAnswer("Google Play's acknowledgement", acknowledged);
    }
    return true;
  };
}
