import { z } from 'zod';

import { positionSchema } from '../geo/position';
import { instantSchema } from '../time/instant';

/** Null is unknown, never calm. */
const forecastHourSchema = z.object({
  time: instantSchema,
  windKn: z.number().nullable(),
  gustKn: z.number().nullable(),
  /** Where the wind comes from, 0 to under 360. */
  dirDeg: z.number().nullable(),
  pressureHpa: z.number().nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

/** It holds no storm flag, because a warning depends on the time at which it is read. */
export const forecastSchema = positionSchema.extend({ fetchedAt: instantSchema, hourly: z.array(forecastHourSchema) });
export type Forecast = z.infer<typeof forecastSchema>;
