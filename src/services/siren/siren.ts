import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { SOUND_FILES } from './soundFiles';
import type { Siren } from './types';

const VIBRATION_MS = [0, 900, 400];

// iOS lets a locked phone start audio only in a mode that mixes with other apps. On Android every other mode asks for
// audio focus: a refusal then means silence, and the alarm's own notification would halve the siren.
const interruptionMode = Platform.OS === 'android' ? 'mixWithOthers' : 'duckOthers';

export function createSiren(): Siren {
  let player: AudioPlayer | undefined;
  let modeSet = false;
  let wanted = false;

  async function prepare() {
    player ??= Object.assign(createAudioPlayer(SOUND_FILES.siren), { loop: true });
    if (modeSet) return;
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode });
    modeSet = true;
  }

  function sound() {
    if (!wanted || !player) return;
    // On iOS each interruption halves the volume, and only some of them put it back.
    player.volume = 1;
    if (!player.playing) player.play();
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
      await prepare().finally(sound);
    },
    async stop() {
      if (!wanted) return;
      wanted = false;
      Vibration.cancel();
      player?.pause();
    },
  };
}
