import { pauseEnds } from '../../src/lib/alerts/pause';
import { DEFAULT_PREFERENCES, preferencesSchema } from '../../src/lib/settings/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/spans';
import { drainPromises } from '../../src/services/clock/localClock';
import { addVoyage, DEPARTURE, edited, openPhone } from '../support/voyages';

const pending = (phone) => phone.services.notifier.pending();
/** The changes that are announced, in hours after departure. */
const announced = async (phone, leadMin = 10) =>
  (await pending(phone)).map(({ at }) => (at + leadMin * MINUTE_MS - DEPARTURE) / HOUR_MS);

async function underWay(options = {}) {
  const phone = await openPhone();
  const id = await addVoyage(phone, options);
  return { phone, id, scheduled: jest.spyOn(phone.services.notifier, 'schedule') };
}

test('with nobody marked, the next 60 changes are announced, and the sixtieth says to open the app', async () => {
  const { phone } = await underWay({ endAt: DEPARTURE + 20 * DAY_MS });
  expect(await announced(phone)).toEqual(Array.from({ length: 60 }, (_, index) => 3 * (index + 1)));
  const alerts = await pending(phone);
  expect(alerts[0]).toMatchObject({
    title: 'Ben on watch at 15:00',
    body: 'On deck 15:00–18:00: Ben. Going off: Anna.',
  });
  expect(alerts.filter(({ body }) => body.includes('Open the app'))).toEqual([alerts[59]]);
});

test('a draft alerts nobody, and ending the voyage cancels every alert', async () => {
  const { phone, id } = await underWay({ start: false });
  expect(await pending(phone)).toEqual([]);
  await edited(phone, id, { kind: 'start', departNow: false });
  expect(await pending(phone)).toHaveLength(60);
  await edited(phone, id, { kind: 'end' });
  expect(await pending(phone)).toEqual([]);
});

test('"me" hears only the start and end of my duty, unless I am the skipper in Skipper Mode', async () => {
  const crew = ['Anna', { name: 'Ben', role: 'skipper' }, 'Cleo', 'Dan'];
  const { phone, id } = await underWay({ crew, me: 'Ben', endAt: DEPARTURE + DAY_MS });
  expect(await announced(phone)).toEqual([3, 6, 15, 18]);
  await edited(phone, id, { kind: 'configure', changes: { skipperMode: true } });
  expect(await announced(phone)).toEqual([3, 6, 9, 12, 15, 18, 21]);
});

test('doing it again changes nothing, and a swap renews only the alerts that it touches', async () => {
  const { phone, id, scheduled } = await underWay();
  await phone.open();
  await phone.app.alerts.sync();
  expect(scheduled).not.toHaveBeenCalled();
  await edited(phone, id, { kind: 'swap', slots: [DEPARTURE + 3 * HOUR_MS, DEPARTURE + 6 * HOUR_MS] });
  expect(scheduled.mock.calls.map(([{ title }]) => title)).toEqual([
    'Cleo on watch at 15:00',
    'Ben on watch at 18:00',
    'Dan on watch at 21:00',
  ]);
});

test('a longer lead time moves the alerts, and keeps one that it would have dropped', async () => {
  const { phone } = await underWay({ endAt: DEPARTURE + 9 * HOUR_MS });
  await phone.services.clock.advanceTo(DEPARTURE + 3 * HOUR_MS - 20 * MINUTE_MS);
  await phone.app.settings.patch({ leadMin: 30 });
  await drainPromises();
  expect((await pending(phone)).map(({ at }) => (at - DEPARTURE) / MINUTE_MS)).toEqual([170, 330]);
});

test('a locked phone whose process keeps dying sounds every alert once, past the planned end too', async () => {
  const { phone } = await underWay({ endAt: DEPARTURE + 10 * DAY_MS });
  await phone.lock();
  for (let hour = 1; hour <= 12 * 24; hour++) {
    await phone.services.clock.advanceTo(DEPARTURE + hour * HOUR_MS);
    if (hour % 7 === 0) await phone.restart();
    await phone.deliver([]);
  }
  const expected = Array.from({ length: 96 }, (_, index) => DEPARTURE + (index + 1) * 3 * HOUR_MS - 10 * MINUTE_MS);
  expect(phone.services.notifier.fired().map(({ at }) => at)).toEqual(expected);
});

test('all are set anew when exact alarms are granted, and at the first opening after a force-stop', async () => {
  const { phone, scheduled } = await underWay();
  phone.services.notifier.setPermission({ exactAlarms: false });
  await phone.open();
  expect(phone.app.alerts.state.getState().permission.exactAlarms).toBe(false);
  scheduled.mockClear();
  phone.services.notifier.setPermission({ exactAlarms: true });
  await phone.open();
  expect(scheduled).toHaveBeenCalledTimes(60);
  await phone.restart();
  await phone.deliver([]);
  expect(scheduled).toHaveBeenCalledTimes(60);
  await phone.open();
  expect(scheduled).toHaveBeenCalledTimes(120);
});

test('an alert that the system refuses is shown, does not stop the others, and is tried again', async () => {
  const { phone, id, scheduled } = await underWay({ start: false });
  scheduled.mockRejectedValueOnce(new Error('Refused'));
  await edited(phone, id, { kind: 'start', departNow: false });
  expect([phone.app.alerts.state.getState().failed, (await pending(phone)).length]).toEqual([true, 59]);
  await phone.app.lifecycle.upkeep();
  expect([phone.app.alerts.state.getState().failed, (await pending(phone)).length]).toEqual([false, 60]);
});

test("the text follows the phone's zone", async () => {
  const { phone } = await underWay();
  phone.services.device.zone = 'Atlantic/Azores';
  await phone.deliver([]);
  await drainPromises();
  expect((await pending(phone))[0].title).toBe('Ben on watch at 13:00');
});

test('the test alert sounds a few seconds later, or says that it cannot', async () => {
  const phone = await openPhone();
  expect(await phone.app.alerts.test()).toBe(true);
  await phone.services.clock.advanceTo(DEPARTURE + 5000);
  expect(phone.services.notifier.fired()).toMatchObject([{ title: 'Test alert', sound: 'bell' }]);
  phone.services.notifier.setPermission({ notifications: 'denied' });
  expect(await phone.app.alerts.test()).toBe(false);
});

describe('a pause for the night', () => {
  const hoursOn = (hours) => DEPARTURE + hours * HOUR_MS;

  test('ends on one of the next three morning hours', () => {
    const offered = (hours) => pauseEnds('Europe/Stockholm', hoursOn(hours)).map((at) => (at - DEPARTURE) / HOUR_MS);
    expect([offered(10), offered(14), offered(19)]).toEqual([
      [18, 20, 22],
      [18, 20, 22],
      [20, 22, 42],
    ]);
  });

  test('leaves the later alerts with the system, outlasts a restart, and can be lifted', async () => {
    const { phone, id } = await underWay({ endAt: hoursOn(27) });
    await phone.app.settings.patch({ alertsPause: { voyageId: id, until: hoursOn(18) } });
    await drainPromises();
    expect(await announced(phone)).toEqual([18, 21, 24]);
    await phone.restart();
    await phone.open();
    expect(await announced(phone)).toEqual([18, 21, 24]);
    await phone.app.settings.patch({ alertsPause: null });
    await drainPromises();
    expect(await announced(phone)).toHaveLength(8);
  });

  test('does not silence the next voyage', async () => {
    const { phone, id } = await underWay();
    await phone.app.settings.patch({ alertsPause: { voyageId: id, until: hoursOn(18) } });
    await edited(phone, id, { kind: 'end' });
    await addVoyage(phone, { endAt: hoursOn(9) });
    expect(await announced(phone)).toEqual([3, 6]);
  });

  test('is absent from older settings, which open whole', () => {
    const stored = { ...DEFAULT_PREFERENCES, leadMin: 30, alertsPause: undefined };
    expect(preferencesSchema.parse(stored)).toMatchObject({ leadMin: 30, alertsPause: null });
  });
});
