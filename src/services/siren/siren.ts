import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import { SOUND_FILES } from './soundFiles';
import type { Siren } from './types';

const VIBRATION_MS = [0, 900, 400];

export function createSiren(): Siren {
  let player: AudioPlayer | undefined;
  let modeSet = false;
  let wanted = false;

  async function prepare() {
    player ??= Object.assign(createAudioPlayer(SOUND_FILES.siren), { loop: true, volume: 1 });
    if (modeSet) return;
    // iOS lets a locked phone start audio only in a mode that mixes with other apps.
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
    modeSet = true;
  }

  return {
    prepare,
    async start() {
      if (!wanted) {
        // Haptics reach only a phone in the hand. The system repeats the vibration by itself.
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(() => undefined);
        Vibration.vibrate(VIBRATION_MS, true);
      }
      wanted = true;
      // A siren in the wrong mode is better than none.
      await prepare().finally(() => wanted && !player?.playing && player?.play());
    },
    async stop() {
      if (!wanted) return;
      wanted = false;
      Vibration.cancel();
      player?.pause();
    },
  };
}
