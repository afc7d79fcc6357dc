import { createPageSound } from './pageSound';
import type { Siren } from './types';

export function createSiren(): Siren {
  const sound = createPageSound('siren', true);
  return {
    prepare: async () => void sound.load(),
    start: async () => sound.play(),
    stop: async () => sound.stop(),
  };
}
