import type { Device } from './types';

export type LocalDevice = Device & { zone: string; language: string };

export function createLocalDevice(): LocalDevice {
  const device: LocalDevice = {
    platform: 'local',
    zone: 'UTC',
    language: 'en',
    timeZone: () => device.zone,
    languages: () => [device.language],
    newId: () => crypto.randomUUID(),
  };
  return device;
}
