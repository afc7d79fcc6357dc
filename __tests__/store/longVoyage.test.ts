import { slotAt } from '../../src/lib/schedule/lookup';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/spans';
import { addVoyage, DEPARTURE, edited, openPhone } from '../support/voyages';

const NOW = DEPARTURE + 30 * DAY_MS + HOUR_MS;

let phone;
let id;
let stored;
let alerts;

const pending = () => phone.services.notifier.pending();
const dayKey = (date) => [...phone.services.keyValue.data.keys()].find((key) => key.includes(`/plan/${date}`));

/** A new process, on day 31 of 90. */
beforeEach(async () => {
  phone = await openPhone();
  id = await addVoyage(phone, { endAt: DEPARTURE + 90 * DAY_MS });
  await phone.lock();
  await phone.services.clock.advanceTo(NOW);
  await phone.open();
  [stored, alerts] = [phone.app.voyages.active(), await pending()];
  await phone.restart();
});
afterEach(() => expect(phone.services.crashes.reported).toEqual([]));

test('start-up reads only the days around now, which no store acts on', async () => {
  const read = [];
  phone.services.keyValue.intercept = (_, key) => key.includes('/plan/') && read.push(key);
  await phone.app.lifecycle.ready();
  expect(read).toHaveLength(10);
  expect(slotAt(phone.app.voyages.glanceAt(id).plan.slots, NOW)).toEqual(slotAt(stored.plan.slots, NOW));
  expect(phone.app.voyages.active()).toBeUndefined();
  expect(await pending()).toEqual(alerts);
  expect(phone.services.locator.task.purpose).toBe('log');
});

test('opening reads it whole, and sets the alerts and the location task anew', async () => {
  const { notifier, locator } = phone.services;
  await locator.stopTask();
  const schedule = jest.spyOn(notifier, 'schedule');
  await phone.open();
  expect([phone.app.voyages.active(), phone.app.voyages.glanceAt(id)]).toEqual([stored, undefined]);
  expect(schedule).toHaveBeenCalledTimes(alerts.length);
  expect(locator.task.purpose).toBe('log');
});

test('a process that the system starts for a fix logs the watch change and tops up the alerts', async () => {
  const at = NOW + 2 * HOUR_MS + MINUTE_MS;
  await phone.services.clock.advanceTo(at);
  await phone.deliver([{ at, lat: 54.4, lon: 10.2, accuracyM: 5 }]);
  const newest = (await phone.app.logbook.read(id)).log.entries.at(-1);
  expect(newest).toMatchObject({ at: at - MINUTE_MS, position: { lat: 54.4 } });
  expect(await pending()).toHaveLength(alerts.length);
});

test('an edit that comes before it has been read whole loses no day', async () => {
  await phone.app.lifecycle.ready();
  await edited(phone, id, { kind: 'configure', changes: { name: 'Further' } });
  await phone.restart();
  await phone.open();
  expect(phone.app.voyages.active().plan.slots).toEqual(stored.plan.slots);
});

test('if one of the days around now is damaged, start-up reads it whole and mends it', async () => {
  phone.services.keyValue.data.set(dayKey('2027-07-03'), 'rubbish');
  await phone.app.lifecycle.ready();
  expect(phone.app.voyages.glanceAt(id)).toBeUndefined();
  expect(phone.app.voyages.active().plan.slots).toHaveLength(stored.plan.slots.length);
});
