import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { FIX_INTERVAL_MS } from '../../lib/geo/fixes';
import { systemClock } from '../clock/systemClock';
import { fixFrom, POSITION_TASK } from './task';
import { fixWithin } from './timeLimit';
import type { Locator, TrackingPlan } from './types';

function taskOptions({ purpose, notice }: TrackingPlan): Location.LocationTaskOptions {
  // Anything below High relies on Wi-Fi and cell masts, which the sea lacks.
  const accuracy = purpose === 'anchor' ? Location.Accuracy.Highest : Location.Accuracy.High;
  if (Platform.OS === 'android') {
    return {
      accuracy,
      timeInterval: FIX_INTERVAL_MS[purpose],
      // The default filter would silence a boat at rest.
      distanceInterval: 0,
      deferredUpdatesInterval: 0,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        killServiceOnDestroy: false,
      },
    };
  }
  // No distance filter: with one, iOS may suspend the app.
  return {
    accuracy,
    // iOS has no time interval. It can hold fixes back in memory, which an alarm cannot afford.
    deferredUpdatesInterval: purpose === 'log' ? FIX_INTERVAL_MS.log : 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    activityType: Location.ActivityType.OtherNavigation,
  };
}

export function createLocator(): Locator {
  return {
    worksLocked: true,
    async access() {
      const [inUse, always, switchedOn] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        foreground: inUse.granted ? 'granted' : inUse.canAskAgain ? 'askable' : 'refused',
        always: inUse.granted && always.granted,
        precise: inUse.granted && inUse.ios?.accuracy !== 'reduced' && inUse.android?.accuracy !== 'coarse',
        switchedOn,
      };
    },
    async ask(scope) {
      await (scope === 'always'
        ? Location.requestBackgroundPermissionsAsync()
        : Location.requestForegroundPermissionsAsync());
    },
    async openSettings(page) {
      if (page === 'switch' && Platform.OS === 'android') {
        await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
      } else await Linking.openSettings();
    },
    position(timeoutMs) {
      const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
      return fixWithin(systemClock, timeoutMs, Location.getCurrentPositionAsync(options).then(fixFrom));
    },
    async startTask(plan) {
      // Android would end the updates that it has, start none, and report success.
      if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off');
      await Location.startLocationUpdatesAsync(POSITION_TASK, taskOptions(plan));
    },
    async stopTask() {
      if (await Location.hasStartedLocationUpdatesAsync(POSITION_TASK)) {
        await Location.stopLocationUpdatesAsync(POSITION_TASK);
      }
    },
  };
}
