import { formatPosition } from '../lib/geo/coordinates';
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

/** The position, and how far it can be trusted where that is not a good fix. */
export function entryPositionText(position: EntryPosition, unit: LengthUnit): string {
  const { source, accuracyM } = position;
  return factsText(
    formatPosition(position),
    source !== 'fix' && t(`logbook.entry.${source}`),
    isRough(position) && `±${lengthIn(unit, accuracyM ?? 0).text}`,
  );
}

export function handOverText({ on, off }: LogEntry): string {
  return factsText(
    on.length > 0 && t('logbook.entry.on', { names: listText(on) }),
    off.length > 0 && t('logbook.entry.off', { names: listText(off) }),
  );
}

export function legText({ distanceM, courseDeg, speedKn }: Leg, unit: SpeedUnit): string {
  return factsText(
    sailedIn(distanceM).text,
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
