import { Asset } from 'expo-asset';

import { SOUND_FILES } from './soundFiles';

/** One of the app's sounds in a browser. */
export function createPageSound(name: keyof typeof SOUND_FILES, loop = false) {
  let audio: HTMLAudioElement | undefined;
  let wanted = false;

  function load(): HTMLAudioElement {
    audio ??= Object.assign(new Audio(Asset.fromModule(SOUND_FILES[name]).uri), { loop, preload: 'auto' });
    return audio;
  }

  function resume() {
    if (!wanted) return;
    load()
      .play()
      .catch(() => {
        // After a reload a browser stays silent until the page is touched. A bell rung that late would mislead.
        if (loop) document.addEventListener('pointerup', resume, { once: true });
      });
  }

  return {
    load,
    play() {
      wanted = true;
      resume();
    },
    stop() {
      wanted = false;
      if (!audio) return;
      audio.pause();
      audio.currentTime = 0;
    },
  };
}
