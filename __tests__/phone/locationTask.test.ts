import { Platform } from 'react-native';

import { addVoyage, DEPARTURE, edited } from '../support/voyages';
import { coldStart, freshPhone } from './support/coldStart';
import { gps, runTask, sendFixes } from './support/location';

const HOUR = 3_600_000;
let local;

async function startVoyage() {
  const app = coldStart();
  await app.lifecycle.open();
  const phone = { app, services: app.services };
  return { phone, app, id: await addVoyage(phone) };
}

beforeEach(() => void (local = freshPhone(DEPARTURE)));
afterEach(() => expect(local.crashes.reported).toEqual([]));

test("the task's options follow from what is wanted, and ending the voyage stops it", async () => {
  const { phone, app, id } = await startVoyage();
  const android = {
    distanceInterval: 0,
    deferredUpdatesInterval: 0,
    foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
  };
  const ios = { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true, activityType: 4 };
  const on = (byPlatform) => byPlatform[Platform.OS];

  expect(gps.started.options).toEqual({
    accuracy: 4,
    ...on({ android: { ...android, timeInterval: 120_000 }, ios: { ...ios, deferredUpdatesInterval: 120_000 } }),
  });
  await app.tracking.want('anchor', true);
  expect(gps.started.options).toEqual({
    accuracy: 5,
    ...on({ android: { ...android, timeInterval: 5000 }, ios: { ...ios, deferredUpdatesInterval: 0 } }),
  });
  await app.tracking.want('anchor', false);
  await edited(phone, id, { kind: 'end' });
  expect(gps.started).toBeNull();
});

test('from a cold start the task logs the changes, extends the schedule and tops up the alerts', async () => {
  const { app, id } = await startVoyage();
  await app.lifecycle.close();
  const { clock, notifier } = local;
  const changeAt = app.voyages.active().plan.slots.at(-1).endAt + 3 * HOUR;

  coldStart();
  await clock.advanceTo(changeAt + 100_000);
  await sendFixes(
    { at: changeAt + 90_000, lat: 54.2, lon: 10, accuracyM: 8 },
    { at: changeAt - 20_000.4, lat: 54.199, lon: 10, accuracyM: 8 },
  );

  // Only what the task had stored by the time it returned is still there.
  const { entries } = (await coldStart().logbook.read(id)).log;
  expect(entries).toHaveLength((changeAt - DEPARTURE) / (3 * HOUR) + 1);
  expect(entries.at(-1)).toMatchObject({ at: changeAt, position: { lat: 54.199, fixAt: changeAt - 20_000 } });
  expect((await notifier.pending()).length).toBeGreaterThan(20);
});

test('an error with no data still logs what is due', async () => {
  const { id } = await startVoyage();
  const app = coldStart();
  await local.clock.advanceTo(DEPARTURE + 3 * HOUR);
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect((await app.logbook.read(id)).log.entries).toHaveLength(2);
});

test('logging starts when location is switched on under the open app, and outlasts its being off', async () => {
  gps.switchedOn = false;
  const { app } = await startVoyage();
  gps.switchedOn = true;
  await local.clock.advanceTo(DEPARTURE + 30_000);
  expect(gps.started.live).toBe(true);

  gps.switchedOn = false;
  await app.lifecycle.close();
  await app.lifecycle.open();
  expect(gps.started.live).toBe(true);
});

test('approximate location is granted but not precise', async () => {
  gps.foreground = { granted: true, [Platform.OS]: { accuracy: Platform.OS === 'ios' ? 'reduced' : 'coarse' } };
  expect(await coldStart().services.locator.access()).toMatchObject({ foreground: 'granted', precise: false });
});

test('a position request that never returns ends after its time', async () => {
  gps.position = () => new Promise(() => undefined);
  expect(await coldStart().services.locator.position(20)).toBeNull();
});
