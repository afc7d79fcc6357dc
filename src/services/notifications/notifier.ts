import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { SECOND_MS } from '../../lib/time/spans';
import { CHANNELS, isChannelSilent, openChannel } from './channels';
import { withSlotAlerts } from './slotAlerts';
import type { Notifier, NotifierPermission, Sound, TimedNotice } from './types';

const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;

/** A date that has passed by the time it reaches the system is dropped on Android and refused on iOS. */
const TOO_CLOSE_MS = 2 * SECOND_MS;

async function permission(sound: Sound = 'bell'): Promise<NotifierPermission> {
  const [general, exact, channelSilent] = await Promise.all([
    Notifications.getPermissionsAsync(),
    Notifications.getExactAlarmPermissionsAsync(),
    isChannelSilent(sound),
  ]);
  const exactAlarms = exact.granted;
  // Android 13 reports "denied" before it has ever asked, so the status alone would mislead.
  if (general.status !== 'granted')
    return { notifications: general.canAskAgain ? 'undetermined' : 'denied', exactAlarms };
  return { notifications: channelSilent || general.ios?.allowsSound === false ? 'denied' : 'granted', exactAlarms };
}

async function cancel(ids: string[]) {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const opened = new Set<Sound>();
  async function channelFor(sound: Sound) {
    if (!opened.has(sound)) await openChannel(sound);
    opened.add(sound);
    return CHANNELS[sound].id;
  }

  async function send(
    { id, at, title, body }: TimedNotice,
    sound: Sound,
    trigger: Notifications.NotificationTriggerInput,
  ) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        // iOS gives a date trigger back as an interval, so the time travels with the content.
        data: { at },
        sound: CHANNELS[sound].file,
        vibrate: CHANNELS[sound].vibration,
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: 'timeSensitive',
      },
      trigger,
    });
  }

  return withSlotAlerts({
    async post(notice, sound) {
      const channelId = await channelFor(sound);
      if (notice.at - Date.now() > TOO_CLOSE_MS) {
        return send(notice, sound, { type: DATE, date: notice.at, channelId, delivery: 'alarmClock' });
      }
      // On Android, showing one at once leaves a pending one of the same id in place.
      await cancel([notice.id]);
      return send(notice, sound, { channelId });
    },
    async repeat(notice, everyMs) {
      const channelId = await channelFor('siren');
      const seconds = Math.ceil(everyMs / SECOND_MS);
      return send({ ...notice, at: Date.now() + everyMs }, 'siren', {
        type: TIME_INTERVAL,
        seconds,
        repeats: true,
        channelId,
      });
    },
    cancel,
    async withdraw(ids) {
      await Promise.all([cancel(ids), ...ids.map((id) => Notifications.dismissNotificationAsync(id))]);
    },
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .map(({ identifier, content }) => ({
          id: identifier,
          at: Number(content.data?.at),
          title: content.title ?? '',
          body: content.body ?? '',
        }))
        .sort((a, b) => a.at - b.at);
    },
    permission,
    async requestPermission() {
      // Android asks only once the app has a channel.
      await channelFor('bell');
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return permission();
    },
    async openSettings(page) {
      if (page === 'exactAlarms' && Platform.OS === 'android') await Notifications.requestExactAlarmPermissionsAsync();
      else await Linking.openSettings();
    },
  });
}
