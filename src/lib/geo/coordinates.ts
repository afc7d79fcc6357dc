import type { Position } from './position';

const STEPS_PER_MINUTE = 1000;
const STEPS_PER_DEGREE = 60 * STEPS_PER_MINUTE;

function degreesAndMinutes(angle: number, digits: number, positive: string, negative: string): string {
  // Rounding the whole angle first carries 59.9999′ over into the next degree.
  const steps = Math.round(Math.abs(angle) * STEPS_PER_DEGREE);
  const degrees = String(Math.floor(steps / STEPS_PER_DEGREE)).padStart(digits, '0');
  const minutes = ((steps % STEPS_PER_DEGREE) / STEPS_PER_MINUTE).toFixed(3).padStart(6, '0');
  return `${degrees}°${minutes}′${angle < 0 && steps > 0 ? negative : positive}`;
}

/** In degrees and decimal minutes: `54°20.200′N 010°11.100′E`. */
export function formatPosition({ lat, lon }: Position): string {
  return `${degreesAndMinutes(lat, 2, 'N', 'S')} ${degreesAndMinutes(lon, 3, 'E', 'W')}`;
}
