import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE_MS } from '../../lib/time/spans';
import type { Files } from './types';

export function createFiles(): Files {
  return {
    async share({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      // Safari starts to read the download only after the user has confirmed it.
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    },

    async pick(maxBytes) {
      const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
      const picked = assets?.[0];
      if (!picked?.file) return { kind: 'cancelled' };
      URL.revokeObjectURL(picked.uri);
      return picked.file.size > maxBytes ? { kind: 'tooLarge' } : { kind: 'picked', text: await picked.file.text() };
    },
  };
}
