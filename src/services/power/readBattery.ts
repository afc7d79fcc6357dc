import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import type { Battery } from './types';

/** Battery protection holds a plugged-in Android phone near 80%. Far below that, the charger is too weak. */
const HELD_ABOVE_LEVEL = 0.5;

export async function readBattery(): Promise<Battery> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  const held = state === BatteryState.NOT_CHARGING && level > HELD_ABOVE_LEVEL;
  return {
    percent: level < 0 ? null : Math.round(level * 100),
    charging: held || state === BatteryState.CHARGING || state === BatteryState.FULL,
  };
}
