import type { Preferences } from '../settings/settings';
import { dateIn, instantIn, shiftDate } from '../time/zone';

const MORNING_HOURS = [6, 8, 10];

/** The moments to which alerts can be paused, soonest first. None is more than a day off, so no pause is forgotten. */
export function pauseEnds(timeZone: string, now: number): number[] {
  const today = dateIn(timeZone, now);
  return [today, shiftDate(today, 1)]
    .flatMap((date) => MORNING_HOURS.map((hour) => instantIn(timeZone, date, hour)))
    .filter((at) => at > now)
    .slice(0, MORNING_HOURS.length);
}

/** When this voyage's alerts go on, or null if they are not paused. */
export function pausedUntil(pause: Preferences['alertsPause'], voyageId: string | null, now: number): number | null {
  return pause?.voyageId === voyageId && pause.until > now ? pause.until : null;
}
