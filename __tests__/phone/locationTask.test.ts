import { Platform } from 'react-native';

import { createLocalServices } from '../../src/services/localServices';
import { addVoyage, DEPARTURE, edited } from '../support/voyages';

const HOUR = 3_600_000;

/** What outlives a process. */
const mockSystem = {};

jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => mockSystem.tasks.set(name, run) }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => mockSystem.permission,
  getBackgroundPermissionsAsync: async () => ({ granted: false }),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: () => mockSystem.position(),
  hasStartedLocationUpdatesAsync: async () => mockSystem.started !== null,
  startLocationUpdatesAsync: async (name, options) => void (mockSystem.started = { name, options }),
  stopLocationUpdatesAsync: async () => void (mockSystem.started = null),
}));
jest.mock('../../src/services/platformServices', () => ({
  createPlatformServices: () => ({
    ...mockSystem.services,
    locator: require('../../src/services/location/locator').createLocator(),
  }),
}));

/** Loads what the entry file loads before React, in a new process. */
function coldStart() {
  mockSystem.tasks = new Map();
  mockSystem.services.clock.dropTimers();
  jest.resetModules();
  return require('../../src/shell/runtime').runningApp;
}

const location = (at, latitude) => ({ timestamp: at, coords: { latitude, longitude: 10, accuracy: 8 } });
const runTask = (body) => mockSystem.tasks.get(mockSystem.started.name)(body);

async function startVoyage() {
  const app = coldStart();
  await app.lifecycle.open();
  const phone = { app, services: app.services };
  return { phone, app, id: await addVoyage(phone) };
}

beforeEach(() => {
  Object.assign(mockSystem, {
    services: createLocalServices(DEPARTURE),
    started: null,
    permission: { granted: true },
    position: () => Promise.reject(new Error('No fix')),
  });
});

afterEach(() => expect(mockSystem.services.crashes.reported).toEqual([]));

test("the task's options follow from what is wanted, and ending the voyage stops it", async () => {
  const { phone, app, id } = await startVoyage();
  const android = {
    distanceInterval: 0,
    deferredUpdatesInterval: 0,
    foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
  };
  const ios = { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true, activityType: 4 };
  const on = (byPlatform) => byPlatform[Platform.OS];

  expect(mockSystem.started.options).toEqual({
    accuracy: 4,
    ...on({ android: { ...android, timeInterval: 120_000 }, ios: { ...ios, deferredUpdatesInterval: 120_000 } }),
  });
  await app.tracking.want('anchor', true);
  expect(mockSystem.started.options).toEqual({
    accuracy: 5,
    ...on({ android: { ...android, timeInterval: 5000 }, ios: { ...ios, deferredUpdatesInterval: 0 } }),
  });
  await app.tracking.want('anchor', false);
  await edited(phone, id, { kind: 'end' });
  expect(mockSystem.started).toBeNull();
});

test('from a cold start the task logs the changes, extends the schedule and tops up the alerts', async () => {
  const { app, id } = await startVoyage();
  await app.lifecycle.close();
  const { clock, notifier } = mockSystem.services;
  const changeAt = app.voyages.active().plan.slots.at(-1).endAt + 3 * HOUR;

  coldStart();
  await clock.advanceTo(changeAt + 100_000);
  const locations = [location(changeAt + 90_000, 54.2), location(changeAt - 20_000.4, 54.199)];
  await runTask({ data: { locations }, error: null });

  // Only what the task had stored by the time it returned is still there.
  const { entries } = (await coldStart().logbook.read(id)).log;
  expect(entries).toHaveLength((changeAt - DEPARTURE) / (3 * HOUR) + 1);
  expect(entries.at(-1)).toMatchObject({ at: changeAt, position: { lat: 54.199, fixAt: changeAt - 20_000 } });
  expect((await notifier.pending()).length).toBeGreaterThan(20);
});

test('an error with no data still logs what is due', async () => {
  const { id } = await startVoyage();
  const app = coldStart();
  await mockSystem.services.clock.advanceTo(DEPARTURE + 3 * HOUR);
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect((await app.logbook.read(id)).log.entries).toHaveLength(2);
});

test('approximate location is granted but not precise', async () => {
  mockSystem.permission = { granted: true, [Platform.OS]: { accuracy: Platform.OS === 'ios' ? 'reduced' : 'coarse' } };
  expect(await coldStart().services.locator.access()).toMatchObject({ foreground: 'granted', precise: false });
});

test('a position request that never returns ends after its time', async () => {
  mockSystem.position = () => new Promise(() => undefined);
  expect(await coldStart().services.locator.position(20)).toBeNull();
});
