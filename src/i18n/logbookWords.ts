import { METRES_PER_NM } from '../lib/geo/position';
import { isRough } from '../lib/log/bestFix';
import type { Leg } from '../lib/log/days';
import type { EntryPosition, ForecastWind, LogEntry } from '../lib/log/entry';
import type { LengthUnit, SpeedUnit } from '../lib/settings/settings';
import { factsText, listText } from './listWords';
import { lengthIn, nauticalMiles, speedIn } from './numberWords';
import { t } from './translate';
import { pointText } from './weatherWords';

const threeFigures = (degrees: number) => String(Math.round(degrees) % 360).padStart(3, '0');

export const sailedIn = (metres: number) => nauticalMiles(metres / METRES_PER_NM);

/** How far a position can be trusted, where it is not a good fix. */
export function provenanceText(position: EntryPosition, unit: LengthUnit): string | null {
  if (position.source !== 'fix') return t(`logbook.entry.${position.source}`);
  return isRough(position) ? `±${lengthIn(unit, position.accuracyM ?? 0).text}` : null;
}

export function handOverTexts(entry: LogEntry): string[] {
  const sides = (['on', 'off'] as const).filter((side) => entry[side].length > 0);
  return sides.map((side) => t(`logbook.entry.${side}`, { names: listText(entry[side]) }));
}

export function legText({ distanceM, courseDeg, speedKn }: Leg, unit: SpeedUnit): string {
  return factsText(
    t('logbook.entry.run', { distance: sailedIn(distanceM).text }),
    courseDeg !== null && t('logbook.entry.course', { degrees: threeFigures(courseDeg) }),
    speedKn !== null && distanceM > 0 && t('logbook.entry.speed', { speed: speedIn(unit, speedKn, 1).text }),
  );
}

export function forecastWindText({ windKn, dirDeg }: ForecastWind, unit: SpeedUnit): string {
  const speed = speedIn(unit, windKn).text;
  return dirDeg === null
    ? t('logbook.entry.wind', { speed })
    : t('logbook.entry.windFrom', { speed, point: pointText(dirDeg) });
}
