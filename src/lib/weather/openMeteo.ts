import { z } from 'zod';

import type { Position } from '../geo/position';
import { instantSchema } from '../time/instant';
import type { ForecastHour } from './forecast';

/** Two decimals are about a kilometre: enough for the model's grid, and no exact position leaves the phone. */
export function forecastQuery({ lat, lon }: Position): string {
  return [
    `latitude=${lat.toFixed(2)}`,
    `longitude=${lon.toFixed(2)}`,
    'hourly=wind_speed_10m,wind_gusts_10m,wind_direction_10m,pressure_msl',
    'wind_speed_unit=kn',
    'forecast_days=7',
    'timezone=UTC',
    'cell_selection=sea',
  ].join('&');
}

const column = (most: number) => z.array(z.number().min(0).max(most).nullable());

// The times carry no zone mark, so Date would read them as local.
const utcTime = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/)
  .transform((time) => Date.parse(`${time}:00Z`))
  .pipe(instantSchema);

const replySchema = z.object({
  utc_offset_seconds: z.literal(0).optional(),
  hourly_units: z.object({ wind_speed_10m: z.literal('kn').optional() }).optional(),
  hourly: z
    .object({
      time: z.array(utcTime),
      wind_speed_10m: column(300),
      wind_gusts_10m: column(300),
      wind_direction_10m: column(360),
      pressure_msl: column(1200),
    })
    .refine((columns) => Object.values(columns).every(({ length }) => length === columns.time.length)),
});

/** The hours of a reply in time order, or null when it is garbled or holds no wind at all. */
export function readForecast(body: string): ForecastHour[] | null {
  try {
    const { hourly } = replySchema.parse(JSON.parse(body));
    const hours = hourly.time.map((time, i) => {
      const dirDeg = hourly.wind_direction_10m[i] ?? null;
      return {
        time,
        windKn: hourly.wind_speed_10m[i] ?? null,
        gustKn: hourly.wind_gusts_10m[i] ?? null,
        dirDeg: dirDeg === null ? null : dirDeg % 360,
        pressureHpa: hourly.pressure_msl[i] ?? null,
      };
    });
    return hours.some((hour) => hour.windKn !== null) ? hours.sort((a, b) => a.time - b.time) : null;
  } catch {
    return null;
  }
}
