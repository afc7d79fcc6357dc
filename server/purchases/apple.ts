import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { askStore, noAnswer, type PurchaseCheck, type StoreReply } from './askStore';

type AppleSettings = {
  productId: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
  apiUrl: string;
  /** Null unless test purchases count. */
  sandboxUrl: string | null;
};

const INVALID_ID = 4000006;
const NOT_FOUND = 4040010;

const errorSchema = z.object({ errorCode: z.number() });
const replySchema = z.object({ signedTransactionInfo: z.string() });
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  revocationDate: z.number().nullish(),
});

const errorCodeOf = (reply: StoreReply) => errorSchema.safeParse(reply.body).data?.errorCode;

export async function createAppleCheck(settings: AppleSettings): Promise<PurchaseCheck> {
  const key = await importPKCS8(settings.privateKey, 'ES256');

  function verdictOf(reply: StoreReply): boolean {
    if (errorCodeOf(reply) === INVALID_ID || errorCodeOf(reply) === NOT_FOUND) return false;
    if (reply.status !== 200) throw noAnswer('The App Store', reply);
    // It came straight from Apple over TLS, so its signature proves nothing more.
    const transaction = transactionSchema.parse(decodeJwt(replySchema.parse(reply.body).signedTransactionInfo));
    const { bundleId, productId, revocationDate } = transaction;
    return bundleId === settings.bundleId && productId === settings.productId && !revocationDate;
  }

  return async (transactionId, signal) => {
    if (!/^\d+$/.test(transactionId)) return false;
    const bearer = await new SignJWT({ bid: settings.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuer(settings.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
    const ask = (root: string) =>
      askStore(`${root}/inApps/v1/transactions/${transactionId}`, {
        headers: { authorization: `Bearer ${bearer}` },
        signal,
      });

    const production = await ask(settings.apiUrl);
    // Until an app's first release, production answers 401 to everything, App Review's test purchase included.
    const mayBeTest = errorCodeOf(production) === NOT_FOUND || production.status === 401;
    if (settings.sandboxUrl && mayBeTest && verdictOf(await ask(settings.sandboxUrl))) return true;
    return verdictOf(production);
  };
}
