import { formatPosition } from '../lib/geo/coordinates';
import type { Position } from '../lib/geo/position';
import type { SpeedUnit } from '../lib/settings/settings';
import { MINUTE_MS } from '../lib/time/spans';
import type { Forecast, ForecastHour } from '../lib/weather/forecast';
import { milesFrom, STORM_GUST_KN, STORM_WIND_KN, type StormOutlook } from '../lib/weather/outlook';
import { factsText } from './listWords';
import { nauticalMiles, speedIn } from './numberWords';
import { durationText, momentText } from './timeWords';
import { t } from './translate';

/** The nearest of the 16 points. */
export function pointText(deg: number): string {
  return t('weather.points').split(' ')[Math.round(deg / 22.5) % 16] ?? '';
}

export const windFromText = (dirDeg: number): string => t('weather.from', { point: pointText(dirDeg) });

/** "Wind 12 kn from E, gusts 18 kn". */
export function windText({ windKn, gustKn, dirDeg }: ForecastHour, unit: SpeedUnit): string {
  const speed = (kn: number | null) => (kn === null ? t('weather.unknown') : speedIn(unit, kn).text);
  const from = dirDeg === null ? '' : ` ${windFromText(dirDeg)}`;
  return `${t('weather.windOf', { speed: speed(windKn) })}${from}, ${t('weather.gustsOf', { speed: speed(gustKn) })}`;
}

/** How old the forecast is, and how far away it was taken. */
export function originText(forecast: Forecast, boat: Position | null, now: number): string {
  const ageMs = now - forecast.fetchedAt;
  const age = Math.abs(ageMs) < MINUTE_MS ? t('weather.justNow') : t('weather.age', { age: durationText(ageMs) });
  if (!boat) return factsText(age, t('weather.takenAt', { position: formatPosition(forecast) }));
  const miles = milesFrom(forecast, boat);
  return factsText(age, miles < 1 ? t('weather.here') : t('weather.away', { distance: nauticalMiles(miles).text }));
}

export function outlookText(outlook: StormOutlook, unit: SpeedUnit, now: number, timeZone: string): string {
  const speed = (kn: number) => speedIn(unit, kn).text;
  if (outlook.state === 'unknown') return t('weather.outlook.unknownHint');
  if (outlook.state === 'clear') {
    return t('weather.outlook.clearHint', { wind: speed(STORM_WIND_KN), gust: speed(STORM_GUST_KN) });
  }
  const { from, windKn, gustKn } = outlook;
  return [
    from <= now
      ? t('weather.outlook.warningNow')
      : t('weather.outlook.warningFrom', { time: momentText(from, timeZone) }),
    windKn !== null && t('weather.outlook.windUpTo', { speed: speed(windKn) }),
    gustKn !== null && t('weather.outlook.gustsUpTo', { speed: speed(gustKn) }),
  ]
    .filter(Boolean)
    .join(' ');
}
