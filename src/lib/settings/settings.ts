import { z } from 'zod';

import { instantSchema } from '../time/instant';

export const LEAD_MINUTES = [5, 10, 15, 30] as const;
export const SPEED_UNITS = ['kn', 'ms'] as const;
export const LENGTH_UNITS = ['m', 'ft'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark', 'red'] as const;
export const METRES_PER_FOOT = 0.3048;

export const preferencesSchema = z.object({
  leadMin: z.literal(LEAD_MINUTES),
  speedUnit: z.enum(SPEED_UNITS),
  lengthUnit: z.enum(LENGTH_UNITS),
  theme: z.enum(THEME_CHOICES),
  keepScreenOn: z.boolean(),
  backgroundTracking: z.boolean(),
  backupEnabled: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
  alertsPause: z.object({ voyageId: z.string(), until: instantSchema }).nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type SpeedUnit = Preferences['speedUnit'];
export type LengthUnit = Preferences['lengthUnit'];

export const DEFAULT_PREFERENCES: Preferences = {
  leadMin: 10,
  speedUnit: 'kn',
  lengthUnit: 'm',
  theme: 'system',
  keepScreenOn: false,
  backgroundTracking: true,
  backupEnabled: false,
  lastBackupAt: null,
  alertsPause: null,
};
