import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { isTimeZone } from '../../lib/time/zone';
import type { Device } from './types';

export function createDevice(): Device {
  return {
    platform: Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web',
    // Hermes keeps the zone it started with, so ask the system.
    timeZone() {
      const { timeZone } = getCalendars()[0];
      return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
    },
    languages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    newId: randomUUID,
  };
}
