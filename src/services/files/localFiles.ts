import type { Files, TextFile } from './types';

export type LocalFiles = Files & {
  shared: TextFile[];
  /** What the user chooses in the next picker. Without it the picker is cancelled. */
  offer(text: string): void;
};

export function createLocalFiles(): LocalFiles {
  const shared: TextFile[] = [];
  const offered: string[] = [];
  return {
    shared,
    offer: (text) => void offered.push(text),
    share: async (file) => void shared.push(file),
    async pick(maxBytes) {
      const text = offered.shift();
      if (text === undefined) return { kind: 'cancelled' };
      return Buffer.byteLength(text) > maxBytes ? { kind: 'tooLarge' } : { kind: 'picked', text };
    },
  };
}
