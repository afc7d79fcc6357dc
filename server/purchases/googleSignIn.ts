import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../../src/lib/time/spans';
import { askStore, noAnswer } from './askStore';

const accountSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Trades a service account's key, as the JSON that Google issues, for access tokens. */
export async function createGoogleSignIn(accountJson: string) {
  const account = accountSchema.parse(JSON.parse(accountJson));
  const key = await importPKCS8(account.private_key, 'RS256');
  let held: { token: string; goodUntil: number } | null = null;

  return {
    async accessToken(signal: AbortSignal): Promise<string> {
      if (held && Date.now() < held.goodUntil) return held.token;
      const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(key);
      const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
      const reply = await askStore(account.token_uri, { method: 'POST', body, signal });
      if (reply.status !== 200) throw noAnswer("Google's sign-in", reply);
      const grant = grantSchema.parse(reply.body);
      held = { token: grant.access_token, goodUntil: Date.now() + grant.expires_in * SECOND_MS - MINUTE_MS };
      return held.token;
    },
    forget() {
      held = null;
    },
  };
}
