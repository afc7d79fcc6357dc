import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { readBattery } from './readBattery';
import type { Power } from './types';

export function createPower(): Power {
  return {
    battery: readBattery,
    isRestricted: async () => Platform.OS === 'android' && (await isBatteryOptimizationEnabledAsync()),
    async openSettings() {
      const data = `package:${Constants.expoConfig?.android?.package}`;
      // Some makers remove the system's question. The app's own settings page leads to the same switch.
      await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, { data }).catch(() =>
        Linking.openSettings(),
      );
    },
  };
}
