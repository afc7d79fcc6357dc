import { Platform } from 'react-native';

import { fixEast, second, SPOT } from '../support/anchorage';
import { addVoyage, DEPARTURE } from '../support/voyages';
import { hardware, resetHardware, silenceAudio } from './support/audio';
import { coldStart, freshPhone } from './support/coldStart';
import { gps, runTask, sendFixes } from './support/location';
import { centre, resetNotifications, shownNotifications } from './support/notifications';

let local;
let voyageId;

const sirens = () => shownNotifications().filter(({ content }) => content.sound === 'anchor_siren.wav');
const heard = () => sirens().map(({ at, content }) => [(at - DEPARTURE) / 1000, content.title]);

/** The system starts a process for one fix. */
async function wakeWith(metres, seconds) {
  silenceAudio();
  const app = coldStart();
  await local.clock.advanceTo(second(seconds));
  await sendFixes(fixEast(metres, second(seconds)));
  return app;
}

beforeEach(async () => {
  local = freshPhone(DEPARTURE, () => ({
    notifier: require('../../src/services/notifications/notifier').createNotifier(),
    siren: require('../../src/services/siren/siren').createSiren(),
    power: require('../../src/services/power/power').createPower(),
  }));
  jest.spyOn(Date, 'now').mockImplementation(local.clock.now);
  resetNotifications();
  resetHardware();
  const app = coldStart();
  await app.lifecycle.open();
  voyageId = await addVoyage({ app, services: app.services });
  await app.anchor.arm({ ...SPOT, radiusM: 30 });
  await app.lifecycle.upkeep();
  await app.lifecycle.close();
});
afterEach(() => expect(local.crashes.reported).toEqual([]));

test('arming asks for every fix at once, and leaves room beside sixty watch alerts', () => {
  expect(gps.started.options).toMatchObject({
    accuracy: 5,
    deferredUpdatesInterval: 0,
    ...Platform.select({
      android: { timeInterval: 5000, distanceInterval: 0, foregroundService: { killServiceOnDestroy: false } },
      ios: { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true, activityType: 4 },
    }),
  });
  expect('distanceInterval' in gps.started.options).toBe(Platform.OS === 'android');
  expect(centre.waiting.size).toBe(62);
});

test('two cold starts with a fix outside reach the notification, the siren and the logbook', async () => {
  await wakeWith(45, 5);
  expect([heard(), hardware.player.playing]).toEqual([[], false]);

  await wakeWith(45, 10);
  expect(sirens()).toMatchObject([
    {
      at: second(10),
      content: { title: 'Anchor dragging', interruptionLevel: 'timeSensitive' },
      trigger: { channelId: 'anchor-alarm-v1' },
    },
  ]);
  expect(hardware).toMatchObject({
    player: { playing: true, loop: true, volume: 1 },
    mode: { playsInSilentMode: true },
    haptics: ['error'],
  });

  const app = coldStart();
  await local.clock.advanceTo(second(135));
  expect(heard()).toEqual(
    expect.arrayContaining([
      [70, 'Anchor dragging'],
      [130, 'Anchor dragging'],
      [130, 'No GPS position'],
    ]),
  );
  const { entries } = (await app.logbook.read(voyageId)).log;
  expect(entries.filter(({ kind }) => kind === 'anchorAlarm')).toMatchObject([{ at: second(10) }]);
});

test('a killed app sounds two minutes after its last fix, and errors do not put that off', async () => {
  await wakeWith(10, 60);
  await local.clock.advanceTo(second(100));
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  coldStart();
  await local.clock.advanceTo(second(215));
  expect(heard()).toEqual([
    [180, 'No GPS position'],
    [210, 'No GPS position'],
  ]);
  expect(sirens()[0].trigger.delivery).toBe('alarmClock');
});

test('a siren that a phone call has stopped starts again at full volume, and dismissing ends it', async () => {
  Object.assign(hardware, { batteryLevel: 0.15, batteryState: 1 });
  const app = await wakeWith(10, 5);
  expect(heard()).toEqual([[5, 'Battery low']]);
  Object.assign(hardware.player, { playing: false, volume: 0.5 });
  await sendFixes(fixEast(10, second(6)));
  expect(hardware.player).toMatchObject({ playing: true, volume: 1 });
  await app.anchor.dismiss('battery');
  expect(hardware.player.playing).toBe(false);
  expect(centre.dismissed).toContain('anchor-battery');
});

test.each([
  [0.8, false],
  [0.3, true],
])('plugged in but not charging at %s, asking for a charger is %s', async (batteryLevel, asked) => {
  Object.assign(hardware, { batteryLevel, batteryState: 4 });
  const app = coldStart();
  await app.lifecycle.open();
  expect(app.anchor.checks.state.getState().gaps.includes('charger')).toBe(asked);
});
