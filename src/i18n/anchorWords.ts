import type { AlarmKind, AnchorWatch } from '../lib/anchor/watch';
import { metresBetween } from '../lib/geo/position';
import type { LengthUnit } from '../lib/settings/settings';
import { MINUTE_MS, SECOND_MS } from '../lib/time/spans';
import { lengthIn } from './numberWords';
import { clockText, durationText } from './timeWords';
import { t } from './translate';

export function alarmNotice(kind: AlarmKind, watch: AnchorWatch, unit: LengthUnit, timeZone: string) {
  const body = t(`anchor.alarm.${kind}.text`, {
    distance: lengthIn(unit, metresBetween(watch, watch.evidence.latest ?? watch)).text,
    radius: lengthIn(unit, watch.radiusM).text,
    time: clockText(watch.seenAt, timeZone),
  });
  return { title: t(`anchor.alarm.${kind}.title`), body };
}

/** In seconds up to two minutes, where they matter. */
export function briefText(ms: number): string {
  if (ms > 2 * MINUTE_MS) return durationText(ms);
  return t('anchor.seconds', { seconds: Math.max(0, Math.round(ms / SECOND_MS)) });
}

/** "045°". */
export const bearingText = (deg: number) => `${String(Math.round(deg) % 360).padStart(3, '0')}°`;
