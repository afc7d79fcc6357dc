import { METRES_PER_NM, metresBetween, type Position } from '../geo/position';
import { HOUR_MS } from '../time/spans';
import type { Forecast, ForecastHour } from './forecast';

export const STORM_GUST_KN = 34;
export const STORM_WIND_KN = 28;
const WARNING_HOURS = 24;
/** Further away than this, the forecast describes another place. */
const SAME_WEATHER_NM = 60;

export type StormOutlook =
  | { state: 'warning'; from: number; windKn: number | null; gustKn: number | null }
  | { state: 'clear' }
  | { state: 'unknown' };

export const startOfHour = (at: number): number => at - (at % HOUR_MS);

export function isStormy({ windKn, gustKn }: ForecastHour): boolean {
  return (windKn !== null && windKn >= STORM_WIND_KN) || (gustKn !== null && gustKn >= STORM_GUST_KN);
}

/** What the forecast holds of `count` hours, from the one in progress. */
export function hoursFrom(forecast: Forecast | null, now: number, count: number): ForecastHour[] {
  const first = startOfHour(now);
  return forecast?.hourly.filter(({ time }) => time >= first && time < first + count * HOUR_MS) ?? [];
}

function highest(values: (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length ? Math.max(...known) : null;
}

/** One stormy hour is enough to warn. To be clear, the wind and the gusts of every hour must be known. */
export function stormOutlook(forecast: Forecast | null, now: number): StormOutlook {
  // The hour in progress has partly passed, so one more reaches to the end of the period.
  const hours = hoursFrom(forecast, now, WARNING_HOURS + 1);
  const first = hours.find(isStormy);
  if (first) {
    const [windKn, gustKn] = [highest(hours.map((hour) => hour.windKn)), highest(hours.map((hour) => hour.gustKn))];
    return { state: 'warning', from: first.time, windKn, gustKn };
  }
  const known = new Set(hours.filter((hour) => hour.windKn !== null && hour.gustKn !== null).map(({ time }) => time));
  return { state: known.size > WARNING_HOURS ? 'clear' : 'unknown' };
}

export const milesFrom = (forecast: Forecast, boat: Position): number => metresBetween(forecast, boat) / METRES_PER_NM;

/** The hour nearest to `at`, unless the forecast was taken too far from `position`. */
export function hourNear(forecast: Forecast | null, at: number, position: Position | null): ForecastHour | null {
  if (!forecast || (position && milesFrom(forecast, position) > SAME_WEATHER_NM)) return null;
  return hoursFrom(forecast, at + HOUR_MS / 2, 1)[0] ?? null;
}
