import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Fix } from '../../lib/geo/position';
import type { DeliverFixes } from './types';

export const POSITION_TASK = 'crew-watch-positions';

export function fixFrom({ coords, timestamp }: LocationObject): Fix {
  // iOS reports fractions of a millisecond.
  return { at: Math.round(timestamp), lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? null };
}

/** Call at module scope from the entry file: the system may start the app for this task alone, with no screen. */
export function defineLocationTask(deliver: DeliverFixes): void {
  defineTask<{ locations?: LocationObject[] } | null>(POSITION_TASK, ({ data }) =>
    // An error has no data. It is still a moment in which the app runs, and can write what is due.
    deliver((data?.locations ?? []).map(fixFrom)),
  );
}
