import type { Siren } from './types';

export type LocalSiren = Siren & { isSounding(): boolean };

export function createLocalSiren(): LocalSiren {
  let sounding = false;
  return {
    prepare: async () => undefined,
    start: async () => void (sounding = true),
    stop: async () => void (sounding = false),
    isSounding: () => sounding,
  };
}
