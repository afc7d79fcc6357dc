import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './types';

export function createFiles(): Files {
  return {
    async share({ name, mimeType, text }) {
      // The file stays in the cache: on Android the receiving app reads it after the sheet has closed.
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },

    async pick(maxBytes) {
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (!assets?.[0]) return { kind: 'cancelled' };
      // The picker's own size is optional, so the copy is measured.
      const copy = new File(assets[0].uri);
      try {
        return copy.size > maxBytes ? { kind: 'tooLarge' } : { kind: 'picked', text: await copy.text() };
      } finally {
        copy.delete();
      }
    },
  };
}
