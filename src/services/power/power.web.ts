import { readBattery } from './readBattery';
import type { Power } from './types';

export function createPower(): Power {
  return { battery: readBattery, isRestricted: async () => false, openSettings: async () => undefined };
}
