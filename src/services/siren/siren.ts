import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import { SOUND_FILES } from './soundFiles';
import type { Siren } from './types';

const VIBRATION_MS = [0, 900, 400];

export function createSiren(): Siren {
  let player: AudioPlayer | undefined;
  let wanted = false;

  async function load(): Promise<AudioPlayer> {
    // iOS lets a locked phone start audio only in a mode that mixes with other apps.
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(SOUND_FILES.siren);
    player.loop = true;
    player.volume = 1;
    return player;
  }

  return {
    prepare: async () => void (await load()),
    async start() {
      if (!wanted) {
        // Haptics reach only a phone in the hand. The system repeats the vibration by itself.
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(() => undefined);
        Vibration.vibrate(VIBRATION_MS, true);
      }
      wanted = true;
      const loaded = player ?? (await load());
      if (wanted && !loaded.playing) loaded.play();
    },
    async stop() {
      if (!wanted) return;
      wanted = false;
      Vibration.cancel();
      player?.pause();
    },
  };
}
