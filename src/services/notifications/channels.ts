import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../../i18n/translate';
import type { Sound } from './types';

/** Android never changes a channel's sound or importance once it exists, so a change needs a new id. */
export const CHANNELS = {
  bell: { id: 'watch-change-v1', file: 'watch_bell.wav', vibration: [0, 400, 200, 400, 800, 400, 200, 400] },
  siren: { id: 'anchor-alarm-v1', file: 'anchor_siren.wav', vibration: [0, 1500, 300, 1500, 300, 1500, 300, 1500] },
};

/** Creates the channel if it is missing, and returns it as the user has left it. iOS has none. */
export async function openChannel(sound: Sound) {
  if (Platform.OS !== 'android') return null;
  const { id, file, vibration } = CHANNELS[sound];
  return Notifications.setNotificationChannelAsync(id, {
    name: t(`anchor.channels.${sound}`),
    importance: Notifications.AndroidImportance.MAX,
    sound: file,
    // The alarm stream has its own volume, and passes a silenced ringer and Do Not Disturb. See modules/alarm-notices.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: vibration,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

export async function isChannelSilent(sound: Sound): Promise<boolean> {
  const channel = await openChannel(sound);
  return channel !== null && (channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null);
}
