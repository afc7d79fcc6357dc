import type { Battery, Power } from './types';

type Supply = Battery & { restricted: boolean };

export type LocalPower = Power & { set(change: Partial<Supply>): void };

export function createLocalPower(): LocalPower {
  const supply: Supply = { percent: 100, charging: true, restricted: false };
  return {
    battery: async () => ({ percent: supply.percent, charging: supply.charging }),
    isRestricted: async () => supply.restricted,
    openSettings: async () => void (supply.restricted = false),
    set: (change) => void Object.assign(supply, change),
  };
}
