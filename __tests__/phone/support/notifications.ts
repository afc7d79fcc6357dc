// The system behind expo-notifications. It outlives `jest.resetModules()`, as it outlives a process, and tells the time
// by `Date.now()`. It keeps the platforms' traps: a past date is dropped or refused, and iOS holds 64 requests.
const mockCentre = {};

function mockCatchUp() {
  for (const request of [...mockCentre.waiting.values()].sort((a, b) => a.at - b.at)) {
    while (request.at <= Date.now() && mockCentre.waiting.has(request.identifier)) {
      mockCentre.shown.push({ ...request });
      if (request.trigger.repeats) request.at += request.trigger.seconds * 1000;
      else mockCentre.waiting.delete(request.identifier);
    }
  }
}

jest.mock('expo-notifications', () => {
  const ios = require('react-native').Platform.OS === 'ios';
  const source = require('node:path').dirname(require.resolve('expo-notifications/package.json'));
  const permissions = async () => mockCentre.permissions;
  return {
    ...jest.requireActual(`${source}/src/Notifications.types`),
    ...jest.requireActual(`${source}/src/NotificationChannelManager.types`),
    setNotificationHandler: (handler) => void (mockCentre.handler = handler),
    getPermissionsAsync: permissions,
    requestPermissionsAsync: permissions,
    getExactAlarmPermissionsAsync: async () => ({ granted: ios || mockCentre.exactAlarms }),
    requestExactAlarmPermissionsAsync: async () => void (mockCentre.exactAlarms = true),
    setNotificationChannelAsync: async (id, channel) => (mockCentre.channels[id] ??= channel),
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      mockCatchUp();
      if (!ios && !mockCentre.channels[trigger.channelId]) throw new Error('No such channel');
      const at = trigger.date ?? Date.now() + (trigger.seconds ?? 0) * 1000;
      if (!trigger.type) return void mockCentre.shown.push({ identifier, content, trigger, at });
      if (ios && (at <= Date.now() || (trigger.repeats && trigger.seconds < 60))) throw new Error('Invalid interval');
      if (at > Date.now()) mockCentre.waiting.set(identifier, { identifier, content, trigger, at });
      if (ios && mockCentre.waiting.size > 64) throw new Error('iOS would drop a notification');
    },
    async cancelScheduledNotificationAsync(id) {
      mockCatchUp();
      mockCentre.waiting.delete(id);
    },
    dismissNotificationAsync: async (id) => void mockCentre.dismissed.push(id),
    async getAllScheduledNotificationsAsync() {
      mockCatchUp();
      return [...mockCentre.waiting.values()];
    },
  };
});

/** Set `permissions` and `exactAlarms`, or change one of `channels`, as the user would in the system's settings. */
export const centre = mockCentre;

export function resetNotifications() {
  Object.assign(centre, {
    waiting: new Map(),
    shown: [],
    dismissed: [],
    channels: {},
    permissions: { status: 'granted', granted: true, canAskAgain: true },
    exactAlarms: true,
  });
}

/** Each request that has fired by now, with its time as `at`. */
export function shownNotifications() {
  mockCatchUp();
  return centre.shown;
}
