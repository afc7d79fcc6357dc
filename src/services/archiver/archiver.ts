import { Directory, File, Paths } from 'expo-file-system';
import { listContents, unzip, zip } from 'react-native-zip-archive';

import { createSerial } from '../../lib/async/serial';
import { ENTRY_NAME, type Archiver, type Unpacked } from './types';

/** The zip library takes plain paths, and leaves a URI's percent-escapes in place. */
const pathOf = ({ uri }: File | Directory) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export function createArchiver(): Archiver {
  const inTurn = createSerial();

  /** One folder, used in turn, so that whatever a killed process left there goes with the next job. */
  const inScratch = <Result>(job: (folder: Directory, zipped: File, plain: File) => Promise<Result>) =>
    inTurn(async () => {
      const folder = new Directory(Paths.cache, 'backup');
      if (folder.exists) folder.delete();
      folder.create();
      try {
        return await job(folder, new File(folder, 'voyage.zip'), new File(folder, ENTRY_NAME));
      } finally {
        folder.delete();
      }
    });

  return {
    pack: (text) =>
      inScratch(async (_folder, zipped, plain) => {
        await plain.write(text);
        await zip([pathOf(plain)], pathOf(zipped));
        return zipped.bytes();
      }),
    unpack: (archive, maxBytes) =>
      inScratch(async (folder, zipped, plain): Promise<Unpacked> => {
        await zipped.write(archive);
        const entries = await listContents(pathOf(zipped)).catch(() => []);
        const [entry] = entries;
        if (entries.length !== 1 || entry?.path !== ENTRY_NAME) return { ok: false, problem: 'damaged' };
        if (entry.size > maxBytes) return { ok: false, problem: 'tooLarge' };
        try {
          await unzip(pathOf(zipped), pathOf(folder));
        } catch {
          return { ok: false, problem: 'damaged' };
        }
        // The size in the listing is only the archive's own word.
        return plain.size > maxBytes ? { ok: false, problem: 'tooLarge' } : { ok: true, text: await plain.text() };
      }),
  };
}
