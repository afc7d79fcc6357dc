import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import type { Battery } from './types';

export async function readBattery(): Promise<Battery> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  return {
    percent: level < 0 ? null : Math.round(level * 100),
    charging: state === BatteryState.CHARGING || state === BatteryState.FULL,
  };
}
