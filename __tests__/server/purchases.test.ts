import { randomUUID } from 'node:crypto';

import { bearer } from './support/calls';
import { APP_ID, googleError, PRODUCT_ID, startMockStores, type Reply } from './support/mockStores';
import { freshFolder, startServer, type RunningServer } from './support/servers';

const me = randomUUID();
let stores: Awaited<ReturnType<typeof startMockStores>>;
let settings: Record<string, string>;
let server: RunningServer;
let silentStore: Promise<unknown>;
let lastId = 2_000_000_000;

/** The verdict, or the status when there is none. */
async function verify(platform: string, token: string) {
  const reply = await fetch(`${server.url}/entitlement/verify`, {
    method: 'POST',
    headers: { ...bearer(me), 'content-type': 'application/json' },
    body: JSON.stringify({ platform, token }),
  });
  const body = await reply.json();
  if (reply.ok) expect(body).toEqual({ pro: expect.any(Boolean), verifiedAt: expect.stringMatching(/^20.*Z$/) });
  return reply.ok ? body.pro : reply.status;
}

function transaction(fields: object = {}): Reply {
  const claims = JSON.stringify({ bundleId: APP_ID, productId: PRODUCT_ID, type: 'Non-Consumable', ...fields });
  return [200, { signedTransactionInfo: `e30.${Buffer.from(claims).toString('base64url')}.c2lnbmVk` }];
}

function askApple(production: Reply | null, sandbox?: Reply) {
  const id = String(++lastId);
  if (production) stores.production.set(id, production);
  if (sandbox) stores.sandbox.set(id, sandbox);
  return verify('ios', id);
}

const purchase = ({
  state = 'PURCHASED',
  productId = PRODUCT_ID,
  refundable = 1,
  acknowledged = false,
} = {}): Reply => [
  200,
  {
    kind: 'androidpublisher#productPurchaseV2',
    purchaseStateContext: { purchaseState: state },
    productLineItem: [{ productId, productOfferDetails: { quantity: 1, refundableQuantity: refundable } }],
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  },
];

function askGoogle(reply: Reply, token = `secret.${++lastId}`) {
  stores.google.set(token, reply);
  return verify('android', token);
}

beforeAll(async () => {
  stores = await startMockStores();
  settings = { ...stores.settings, DATA_DIR: freshFolder() };
  server = await startServer(settings);
  // It takes ten seconds, which the other tests can use.
  silentStore = askApple('say nothing');
});
beforeEach(() => Object.assign(stores, { acknowledgements: [], acknowledgeReply: [204], signInWorks: true }));
afterAll(() => stores.close());

describe('the App Store', () => {
  test.each<[string, Reply | null, boolean | number]>([
    ['a purchase', transaction(), true],
    ['a refund', transaction({ revocationDate: 1_798_000_000_000, revocationReason: 0 }), false],
    ['another product', transaction({ productId: 'tip' }), false],
    ['another app', transaction({ bundleId: 'org.example.other' }), false],
    ['an unknown transaction', null, false],
    ['an invalid id', [400, { errorCode: 4000006 }], false],
    ['our credentials rejected', [401], 503],
    ['our app unknown', [404, { errorCode: 4040003 }], 503],
    ['its rate limit', [429, { errorCode: 4290000 }], 503],
    ['a failure', [500, { errorCode: 5000001 }], 503],
    ['a reply of another shape', [200, {}], 503],
    ['a broken connection', 'hang up', 503],
  ])('%s', async (_what, reply, expected) => expect(await askApple(reply)).toBe(expected));

  test('a token that is no transaction id', async () => expect(await verify('ios', 'receipt/1')).toBe(false));
  test('a test purchase does not count', async () => expect(await askApple(null, transaction())).toBe(false));
});

describe('Google Play', () => {
  test('a purchase is acknowledged, once', async () => {
    expect(await askGoogle(purchase(), 'a/b?c.d')).toBe(true);
    expect(await askGoogle(purchase({ acknowledged: true }), 'a/b?c.d')).toBe(true);
    expect(stores.acknowledgements).toEqual(['a/b?c.d']);
    expect(stores.accessTokens).toHaveLength(1);
  });

  test.each<[string, Reply, boolean | number]>([
    ['a cancelled purchase', purchase({ state: 'CANCELLED' }), false],
    ['a refund', purchase({ refundable: 0 }), false],
    ['an unpaid purchase', purchase({ state: 'PENDING' }), false],
    ['another product', purchase({ productId: 'tip' }), false],
    ['an invalid token', googleError(400, 'invalid'), false],
    ["another app's token", googleError(400, 'purchaseTokenDoesNotMatchPackageName'), false],
    ['a dead token', googleError(410, 'purchaseTokenNoLongerValid'), false],
    ['our app unknown', googleError(404, 'applicationNotFound'), 503],
    ['our account without rights', googleError(403, 'permissionDenied'), 503],
    ['a failure', googleError(503, 'backendError'), 503],
    ['a state that we do not know', purchase({ state: 'PURCHASE_STATE_UNSPECIFIED' }), 503],
    ['a broken connection', 'hang up', 503],
  ])('%s is not acknowledged', async (_what, reply, expected) => {
    expect(await askGoogle(reply)).toBe(expected);
    expect(stores.acknowledgements).toEqual([]);
  });

  test('a failed acknowledgement makes the app ask again', async () => {
    stores.acknowledgeReply = googleError(500, 'backendError');
    expect(await askGoogle(purchase())).toBe(503);
  });

  test('a withdrawn key is a 503 until signing in works again', async () => {
    Object.assign(stores, { accessTokens: [], signInWorks: false });
    expect([await askGoogle(purchase()), await askGoogle(purchase())]).toEqual([503, 503]);
    stores.signInWorks = true;
    expect(await askGoogle(purchase())).toBe(true);
  });
});

test.each([
  [{ APPLE_KEY_ID: '' }, /also needs APPLE_KEY_ID/],
  [{ GOOGLE_KEY_FILE: __filename }, /GOOGLE_KEY_FILE must be/],
])('%j stops the start', async (change, message) => {
  await expect(startServer({ ...settings, ...change })).rejects.toThrow(message);
});

test('a store that says nothing is a 503', async () => expect(await silentStore).toBe(503));

test('the log names the trouble and holds no secret', () => {
  expect(server.output()).toContain('The App Store rejected our credentials (401)');
  for (const secret of [me, 'secret.', '200000000', 'eyJ', 'PRIVATE KEY', ...stores.accessTokens]) {
    expect(server.output()).not.toContain(secret);
  }
});

test('with the sandbox accepted, a test purchase counts, before the first release too', async () => {
  await server.stop();
  server = await startServer({ ...settings, APPLE_ACCEPT_SANDBOX: 'true' });
  expect(await askApple(null, transaction())).toBe(true);
  expect(await askApple([401], transaction())).toBe(true);
  expect(await askApple(null)).toBe(false);
  expect(await askApple([401])).toBe(503);
  expect(await askApple(transaction({ revocationDate: 1 }), transaction())).toBe(false);
});
