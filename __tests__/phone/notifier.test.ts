import { Platform } from 'react-native';

import { centre, resetNotifications, shownNotifications } from './support/notifications';

const NOW = Date.UTC(2027, 5, 1, 10);
const MINUTE = 60_000;
const android = Platform.OS === 'android';
const slot = (id, minutes) => ({ id, startAt: NOW + minutes * MINUTE, title: 'Anna', body: 'On watch at 14:00' });
let notifier;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  resetNotifications();
  notifier = require('../../src/services/notifications/notifier').createNotifier();
});

test('an alert is exact, time-sensitive and rings the bell on the alarm stream, in the foreground too', async () => {
  await notifier.schedule(slot('watch-1', 60), 10);
  const { content, trigger } = centre.waiting.get('watch-1');
  expect(trigger).toMatchObject({ type: 'date', date: NOW + 50 * MINUTE, delivery: 'alarmClock' });
  expect(content).toMatchObject({ sound: 'watch_bell.wav', interruptionLevel: 'timeSensitive' });
  const alarmChannel = {
    sound: 'watch_bell.wav',
    importance: 7,
    audioAttributes: expect.objectContaining({ usage: 4 }),
  };
  expect(centre.channels).toEqual(android ? { [trigger.channelId]: expect.objectContaining(alarmChannel) } : {});
  expect(await centre.handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('the same id replaces, and pending lists the soonest first', async () => {
  for (const each of [slot('watch-1', 60), slot('watch-2', 90), slot('watch-3', 30), slot('watch-1', 120)]) {
    await notifier.schedule(each, 10);
  }
  await notifier.cancel(['watch-3']);
  expect(await notifier.pending()).toEqual([
    { id: 'watch-2', at: NOW + 80 * MINUTE, title: 'Anna', body: 'On watch at 14:00' },
    { id: 'watch-1', at: NOW + 110 * MINUTE, title: 'Anna', body: 'On watch at 14:00' },
  ]);
});

test('a time that has just passed fires at once, and only once', async () => {
  await notifier.schedule(slot('watch-1', 60), 10);
  await notifier.schedule(slot('watch-1', 9), 10);
  expect(shownNotifications()).toMatchObject([{ identifier: 'watch-1', at: NOW }]);
  expect(await notifier.pending()).toEqual([]);
});

test.each([
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'granted', ios: { allowsSound: false } }, 'denied'],
  [{ status: 'granted', ios: { allowsSound: true } }, 'granted'],
])('the system saying %j means %s', async (permissions, notifications) => {
  centre.permissions = permissions;
  expect(await notifier.permission()).toEqual({ notifications, exactAlarms: true });
});

if (android) {
  test.each([{ importance: 2 }, { importance: 4 }, { sound: null }])(
    'a channel changed to %j is denied',
    async (change) => {
      await notifier.permission('siren');
      Object.assign(centre.channels['anchor-alarm-v1'], change);
      expect((await notifier.permission('siren')).notifications).toBe('denied');
      expect((await notifier.permission('bell')).notifications).toBe('granted');
    },
  );

  test('missing exact alarms are reported, and their setting is opened', async () => {
    centre.exactAlarms = false;
    expect((await notifier.permission()).exactAlarms).toBe(false);
    await notifier.openSettings('exactAlarms');
    expect((await notifier.permission()).exactAlarms).toBe(true);
  });
}
