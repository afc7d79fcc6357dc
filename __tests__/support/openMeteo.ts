import { DAY_MS, HOUR_MS } from '../../src/lib/time/spans';

type Hour = { wind: number | null; gust: number | null; dir: number | null; pressure: number | null };

/** A reply as Open-Meteo sends it on the day of `now`: seven days from midnight UTC, in columns. */
export function openMeteoReply(now: number, hourAt: (time: number) => Partial<Hour> = () => ({})) {
  const times = Array.from({ length: 7 * 24 }, (_, i) => now - (now % DAY_MS) + i * HOUR_MS);
  const hours = times.map((time) => ({ wind: 12, gust: 18, dir: 90, pressure: 1013.2, ...hourAt(time) }));
  return {
    utc_offset_seconds: 0,
    timezone: 'GMT',
    hourly_units: { time: 'iso8601', wind_speed_10m: 'kn', wind_gusts_10m: 'kn', pressure_msl: 'hPa' },
    hourly: {
      time: times.map((time) => new Date(time).toISOString().slice(0, 16)),
      wind_speed_10m: hours.map((hour) => hour.wind),
      wind_gusts_10m: hours.map((hour) => hour.gust),
      wind_direction_10m: hours.map((hour) => hour.dir),
      pressure_msl: hours.map((hour) => hour.pressure),
    },
  };
}
