import { DAY_MS, HOUR_MS } from '../../src/lib/time/spans';
import { drainPromises } from '../../src/services/clock/localClock';
import { DEPARTURE, openPhone } from '../support/voyages';

let phone;
let checks;

const held = () => phone.app.entitlement.state.getState();

async function buy() {
  expect(await phone.app.entitlement.buy()).toBe('granted');
  await drainPromises();
}

async function reopenAfter(ms) {
  await phone.restart();
  phone.services.clock.set(phone.services.clock.now() + ms);
  await phone.open();
}

beforeEach(async () => {
  phone = await openPhone();
  checks = jest.spyOn(phone.services.backend, 'verifyPurchase');
});
afterEach(() => expect(phone.services.crashes.reported).toEqual([]));

test('the free tier asks the server nothing', async () => {
  await reopenAfter(DAY_MS);
  expect([held().pro, await phone.app.entitlement.restore()]).toEqual([false, 'none']);
  expect(checks).not.toHaveBeenCalled();
});

test('a purchase is verified at once and then daily', async () => {
  await buy();
  expect(held()).toMatchObject({ pro: true, verifiedAt: DEPARTURE });
  await reopenAfter(23 * HOUR_MS);
  expect(checks).toHaveBeenCalledTimes(1);
  await reopenAfter(HOUR_MS);
  expect(held()).toMatchObject({ pro: true, verifiedAt: DEPARTURE + DAY_MS });
});

test.each(['silent', 'down'])(
  'with the server %s, Pro comes at once, lasts, and is checked later',
  async (condition) => {
    phone.services.backend.condition = condition;
    await buy();
    await reopenAfter(400 * DAY_MS);
    expect(held()).toMatchObject({ pro: true, verifiedAt: null });
    phone.services.backend.condition = 'up';
    await reopenAfter(HOUR_MS);
    expect(held().verifiedAt).toBe(phone.services.clock.now());
  },
);

test('a purchase made offline is checked when the link is back', async () => {
  phone.services.network.setOnline(false);
  await buy();
  expect(checks).not.toHaveBeenCalled();
  phone.services.network.setOnline(true);
  await drainPromises();
  expect(held().verifiedAt).toBe(DEPARTURE);
});

test('a clock that was far ahead does not put the next check off', async () => {
  await buy();
  await reopenAfter(-300 * DAY_MS);
  expect(checks).toHaveBeenCalledTimes(2);
});

test.each([
  ['a refund', (backend) => backend.refunded.add('local-purchase')],
  ['a 403', (backend) => (backend.condition = 'refusing')],
])('%s removes Pro, says so once, and Restore does not undo it', async (_what, refuse) => {
  await buy();
  refuse(phone.services.backend);
  await reopenAfter(DAY_MS);
  await reopenAfter(DAY_MS);
  expect(phone.services.toaster.shown).toEqual([expect.stringContaining('Pro is locked')]);
  phone.services.backend.condition = 'down';
  expect([await phone.app.entitlement.restore(), held().pro]).toEqual(['none', false]);
});

test('a refusal that the server takes back gives Pro back', async () => {
  phone.services.backend.condition = 'refusing';
  await buy();
  expect(held().pro).toBe(false);
  phone.services.backend.condition = 'up';
  expect(await phone.app.entitlement.restore()).toBe('granted');
});

test('a late refusal of an old purchase leaves a new one alone', async () => {
  let refuse;
  checks.mockReturnValueOnce(new Promise((resolve) => (refuse = resolve)));
  await buy();
  phone.services.billing.buy = async () => ({ platform: 'ios', token: '2' });
  await buy();
  refuse({ ok: false, problem: 'refused' });
  await drainPromises();
  expect(held().pro).toBe(true);
});

test('a payment that went through while the app was closed is taken up', async () => {
  await phone.services.billing.buy();
  await reopenAfter(HOUR_MS);
  expect(held()).toMatchObject({ pro: true, verifiedAt: DEPARTURE + HOUR_MS });
});
