import { METRES_PER_NM, type Position } from '../geo/position';
import { eastwardDeg } from './track';

const METRES_PER_DEGREE = 60 * METRES_PER_NM;

function metresOff(point: Position, from: Position, to: Position, squeeze: number): number {
  const [x, y] = [eastwardDeg(from.lon, point.lon) * squeeze, point.lat - from.lat];
  const [dx, dy] = [eastwardDeg(from.lon, to.lon) * squeeze, to.lat - from.lat];
  const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x - along * dx, y - along * dy) * METRES_PER_DEGREE;
}

/** Douglas–Peucker, largest bend first, so that it can stop at a number of points. */
export function simplified(line: readonly Position[], toleranceM: number, mostPoints: number): Position[] {
  function bendIn(from: number, to: number) {
    const [start, end] = [line[from] as Position, line[to] as Position];
    const squeeze = Math.cos((start.lat * Math.PI) / 180);
    const bend = { from, to, index: from, offM: 0 };
    for (let index = from + 1; index < to; index++) {
      const offM = metresOff(line[index] as Position, start, end, squeeze);
      if (offM > bend.offM) Object.assign(bend, { index, offM });
    }
    return bend;
  }

  if (line.length < 3) return [...line];
  const kept = new Set([0, line.length - 1]);
  const bends = [bendIn(0, line.length - 1)];
  while (kept.size < mostPoints) {
    const bend = bends.sort((a, b) => a.offM - b.offM).pop();
    if (!bend || bend.offM <= toleranceM) break;
    kept.add(bend.index);
    bends.push(bendIn(bend.from, bend.index), bendIn(bend.index, bend.to));
  }
  return line.filter((_, index) => kept.has(index));
}
