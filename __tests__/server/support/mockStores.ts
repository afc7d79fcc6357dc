import { generateKeyPairSync, randomUUID, verify, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { freshFolder } from './servers';

export type Reply = [status: number, body?: unknown] | 'hang up' | 'say nothing';

export const APP_ID = 'org.example.crewwatch';
export const PRODUCT_ID = 'pro';
const PURCHASES = `/google/androidpublisher/v3/applications/${APP_ID}/purchases`;

/** The header and claims of a JWT that this key signed and that is in date. */
function readJwt(jwt: string, key: KeyObject) {
  const [header = '', claims = '', signature = ''] = jwt.split('.');
  const signed = Buffer.from(`${header}.${claims}`);
  if (!verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url'))) return {};
  const parse = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  const fields = { ...parse(header), ...parse(claims) };
  return fields.exp > Date.now() / 1000 && fields.exp - fields.iat <= 3600 ? fields : {};
}

const has = (fields: Record<string, unknown>, wanted: object) =>
  Object.entries(wanted).every(([name, value]) => fields[name] === value);

export const googleError = (code: number, reason: string): Reply => [code, { error: { code, errors: [{ reason }] } }];

/** Both stores on one loopback port. They check credentials as documented, and answer each token as the test says. */
export async function startMockStores() {
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const stores = {
    production: new Map<string, Reply>(),
    sandbox: new Map<string, Reply>(),
    google: new Map<string, Reply>(),
    acknowledgements: [] as string[],
    acknowledgeReply: [204] as Reply,
    accessTokens: [] as string[],
    signInWorks: true,
  };

  async function answer(request: IncomingMessage): Promise<Reply> {
    const route = `${request.method} ${request.url}`;
    const bearer = request.headers.authorization?.replace('Bearer ', '') ?? '';

    const [, environment, id] = /^GET \/(production|sandbox)\/inApps\/v1\/transactions\/(\d+)$/.exec(route) ?? [];
    if (id) {
      const wanted = { alg: 'ES256', typ: 'JWT', kid: 'KEY1', iss: 'issuer', aud: 'appstoreconnect-v1', bid: APP_ID };
      if (!has(readJwt(bearer, appleKey.publicKey), wanted)) return [401];
      return stores[environment as 'production' | 'sandbox'].get(id) ?? [404, { errorCode: 4040010 }];
    }

    if (route === 'POST /token') {
      const form = new URLSearchParams(await text(request));
      const scope = 'https://www.googleapis.com/auth/androidpublisher';
      const wanted = { alg: 'RS256', iss: 'server@example.org', aud: `${url}/token`, scope };
      const good =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        has(readJwt(form.get('assertion') ?? '', googleKey.publicKey), wanted);
      if (!good || !stores.signInWorks) return [400, { error: 'invalid_grant' }];
      stores.accessTokens.push(randomUUID());
      return [200, { access_token: stores.accessTokens.at(-1), expires_in: 3599, token_type: 'Bearer' }];
    }

    if (!stores.accessTokens.includes(bearer)) return googleError(401, 'authError');
    const asked = new RegExp(`^GET ${PURCHASES}/productsv2/tokens/([^/?]+)$`).exec(route)?.[1];
    if (asked) return stores.google.get(decodeURIComponent(asked)) ?? googleError(400, 'invalid');
    const taken = new RegExp(`^POST ${PURCHASES}/products/${PRODUCT_ID}/tokens/([^/?]+):acknowledge$`).exec(route)?.[1];
    if (!taken) return [404];
    stores.acknowledgements.push(decodeURIComponent(taken));
    return stores.acknowledgeReply;
  }

  const server = createServer(async (request, response) => {
    const reply = await answer(request);
    if (reply === 'hang up') request.socket.destroy();
    else if (reply !== 'say nothing') response.writeHead(reply[0]).end(JSON.stringify(reply[1]));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const pem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' });
  const folder = freshFolder();
  const account = {
    client_email: 'server@example.org',
    private_key: pem(googleKey.privateKey),
    token_uri: `${url}/token`,
  };
  writeFileSync(path.join(folder, 'apple.p8'), pem(appleKey.privateKey));
  writeFileSync(path.join(folder, 'google.json'), JSON.stringify(account));

  return Object.assign(stores, {
    settings: {
      PRO_PRODUCT_ID: PRODUCT_ID,
      APPLE_BUNDLE_ID: APP_ID,
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'KEY1',
      APPLE_KEY_FILE: path.join(folder, 'apple.p8'),
      APPLE_API_URL: `${url}/production`,
      APPLE_SANDBOX_URL: `${url}/sandbox`,
      GOOGLE_PACKAGE_NAME: APP_ID,
      GOOGLE_KEY_FILE: path.join(folder, 'google.json'),
      GOOGLE_API_URL: `${url}/google`,
    },
    close: () => server.close().closeAllConnections(),
  });
}
