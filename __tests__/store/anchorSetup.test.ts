import { radiusAround, radiusForRode } from '../../src/lib/anchor/radius';
import { extendTrail } from '../../src/lib/anchor/trail';
import { drainPromises } from '../../src/services/clock/localClock';
import { fixEast, phoneAtAnchor, second, SPOT } from '../support/anchorage';

let phone;
beforeEach(async () => (phone = await phoneAtAnchor()));

describe('dropping the anchor', () => {
  test('waits past a cached fix and one from a mast', async () => {
    const { locator } = phone.services;
    locator.answer = fixEast(300, second(-12));
    const dropped = phone.app.anchor.setup.drop();
    await drainPromises();
    locator.answer = fixEast(800, second(1), 900);
    await phone.wait(3);
    locator.answer = fixEast(0, second(4));
    await phone.wait(4);
    expect(await dropped).toBe('dropped');
    expect(await phone.app.anchor.setup.start()).toBe('armed');
    expect(phone.watch()).toMatchObject({ lon: expect.closeTo(SPOT.lon, 6), radiusM: 50 });
  });

  test('gives up after 30 s without a fix', async () => {
    const dropped = phone.app.anchor.setup.drop();
    await drainPromises();
    await phone.wait(31);
    expect(await dropped).toBe('noFix');
  });

  test.each([
    [{ precise: false }, 'precise'],
    [{ foreground: 'refused' }, 'location'],
    [{ switchedOn: false }, 'location'],
  ])('and arming are refused with %j', async (access, refusal) => {
    Object.assign(phone.services.locator.allowed, access);
    expect([await phone.app.anchor.setup.drop(), await phone.arm()]).toEqual([refusal, refusal]);
    expect([phone.watch(), await phone.waiting()]).toEqual([null, []]);
  });
});

test('the checks are made again on each return, and each gap can be mended', async () => {
  const { locator, notifier, power } = phone.services;
  const { checks } = phone.app.anchor;
  expect(checks.state.getState().gaps).toEqual([]);
  await phone.lock();
  locator.allowed.always = false;
  notifier.setPermission({ notifications: 'undetermined', exactAlarms: false });
  power.set({ charging: false, restricted: true });
  await phone.open();
  expect(checks.state.getState().gaps).toEqual(['notifications', 'always', 'exactAlarms', 'restricted', 'charger']);

  for (const gap of checks.state.getState().gaps) await checks.mend(gap);
  expect([locator.shown, notifier.settingsOpened]).toEqual([['always', 'app'], ['exactAlarms']]);
  expect(checks.state.getState().gaps).toEqual(['always', 'exactAlarms', 'charger']);

  expect(await phone.arm()).toBe('armed');
  expect(locator.task.purpose).toBe('anchor');
});

test('a radius changed while armed applies at once and is kept', async () => {
  await phone.arm();
  await phone.app.anchor.setup.setRadius(60);
  await phone.restart();
  await phone.lie(45, 5, 20);
  expect([phone.isLoud(), phone.watch().radiusM]).toEqual([false, 60]);
});

test('a test alarm that a suspended app has slept through does not start late', async () => {
  await phone.app.anchor.test.begin();
  await phone.lock();
  phone.services.clock.set(second(600));
  await phone.open();
  expect([phone.heard(), phone.isLoud()]).toEqual([[[8, 'Test alarm']], false]);
});

test('a suggested radius covers chain, boat and GPS, within the range of the slider', () => {
  expect([radiusForRode(30, 11.5), radiusForRode(2, 4), radiusForRode(490, 20)]).toEqual([55, 20, 500]);
  expect([radiusAround(SPOT, fixEast(44, 0)), radiusAround(SPOT, fixEast(900, 0))]).toEqual([60, 500]);
});

test('the trail spans a whole night in a bounded number of points', () => {
  let trail = [];
  for (let s = 0; s <= 36_000; s += 5) trail = extendTrail(trail, fixEast(30 * Math.sin(s / 40), second(s)));
  expect(trail.length).toBeLessThanOrEqual(600);
  expect(trail[0].at).toBe(second(0));
  expect(trail.at(-1).at).toBeGreaterThan(second(35_950));
});
