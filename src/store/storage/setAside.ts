import type { KeyValue } from '../../services/keyValue/types';

const COPIES = 'aside/';
/** The keys that the user has yet to hear of, one a line. It has no schema, so it cannot itself be set aside. */
const UNTOLD = 'aside-untold';

function fingerprint(text: string): string {
  let hash = 0;
  for (let i = 0; i < text.length; i++) hash = (Math.imul(hash, 31) + text.charCodeAt(i)) >>> 0;
  return hash.toString(36);
}

/** Keeps a copy, letter for letter, of each record that could not be used. The app never deletes one by itself. */
export function createSetAside(keyValue: KeyValue, onUntold: (keys: string[]) => void) {
  async function untold(): Promise<string[]> {
    const [text] = await keyValue.get([UNTOLD]);
    return text ? text.split('\n') : [];
  }

  return {
    /** The notice is stored, since the damage may be found with no screen to show it on. */
    announce: async () => onUntold(await untold()),

    async copy(key: string): Promise<void> {
      const [text] = await keyValue.get([key]);
      if (typeof text !== 'string') return;
      const copyKey = `${COPIES}${key}#${fingerprint(text)}`;
      const [copied] = await keyValue.get([copyKey]);
      if (copied !== null) return;
      const keys = [...new Set([...(await untold()), key])];
      onUntold(keys);
      await keyValue.set([[UNTOLD, keys.join('\n')]]);
      await keyValue.set([[copyKey, text]]);
    },

    async acknowledge(): Promise<void> {
      onUntold([]);
      await keyValue.remove([UNTOLD]);
    },

    async copies(): Promise<Record<string, string | null>> {
      const keys = (await keyValue.keys()).filter((key) => key.startsWith(COPIES));
      const texts = await keyValue.get(keys);
      return Object.fromEntries(keys.map((key, index) => [key, texts[index] ?? null]));
    },
  };
}
