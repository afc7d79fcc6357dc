import type { KeyValue } from './types';

export type Operation = keyof KeyValue;

export type LocalKeyValue = KeyValue & {
  data: Map<string, string>;
  /** Called for each key before it is touched. Tests count here, or throw to make it fail. */
  intercept: (operation: Operation, key: string, value?: string) => void;
};

export function createLocalKeyValue(): LocalKeyValue {
  const data = new Map<string, string>();
  const store: LocalKeyValue = {
    data,
    intercept: () => undefined,
    get: async (keys) =>
      keys.map((key) => {
        store.intercept('get', key);
        return data.get(key) ?? null;
      }),
    async set(entries) {
      for (const [key, value] of entries) {
        store.intercept('set', key, value);
        data.set(key, value);
      }
    },
    async remove(keys) {
      for (const key of keys) {
        store.intercept('remove', key);
        data.delete(key);
      }
    },
    async keys() {
      store.intercept('keys', '');
      return [...data.keys()];
    },
  };
  return store;
}
