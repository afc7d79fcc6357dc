import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValue } from './types';

export function createKeyValue(): KeyValue {
  return {
    async get(keys) {
      const values = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => values.get(key) ?? null);
    },
    set: (entries) => AsyncStorage.multiSet(entries),
    remove: (keys) => AsyncStorage.multiRemove(keys),
    keys: () => AsyncStorage.getAllKeys(),
  };
}
