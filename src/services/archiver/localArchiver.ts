import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ENTRY_NAME, type Archiver } from './types';

export function createLocalArchiver(): Archiver {
  return {
    pack: async (text) => new Uint8Array(zipSync({ [ENTRY_NAME]: strToU8(text) })),
    async unpack(archive, maxBytes) {
      let tooLarge = false;
      try {
        // fflate inflates into a buffer of the declared size, so an archive that understates it gains nothing.
        const entry = unzipSync(archive, {
          filter({ name, originalSize }) {
            tooLarge ||= originalSize > maxBytes;
            return name === ENTRY_NAME && !tooLarge;
          },
        })[ENTRY_NAME];
        return entry ? { ok: true, text: strFromU8(entry) } : { ok: false, problem: tooLarge ? 'tooLarge' : 'damaged' };
      } catch {
        return { ok: false, problem: 'damaged' };
      }
    },
  };
}
