import { SECOND_MS } from '../time/spans';
import { STEPS_PER_DEGREE, type TrackPoint } from './track';

/** Four whole numbers a point: seconds, latitude and longitude as steps from the point before, and its run. */
export function packTrack(track: readonly TrackPoint[]): number[] {
  const packed: number[] = [];
  let [second, north, east] = [0, 0, 0];
  for (const { at, lat, lon, runM } of track) {
    const next = [at / SECOND_MS, Math.round(lat * STEPS_PER_DEGREE), Math.round(lon * STEPS_PER_DEGREE)] as const;
    packed.push(next[0] - second, next[1] - north, next[2] - east, runM);
    [second, north, east] = next;
  }
  return packed;
}

export function unpackTrack(packed: readonly number[]): TrackPoint[] {
  const track: TrackPoint[] = [];
  let [second, north, east] = [0, 0, 0];
  for (let index = 0; index < packed.length; index += 4) {
    second += packed[index] ?? 0;
    north += packed[index + 1] ?? 0;
    east += packed[index + 2] ?? 0;
    const runM = packed[index + 3] ?? 0;
    track.push({ at: second * SECOND_MS, lat: north / STEPS_PER_DEGREE, lon: east / STEPS_PER_DEGREE, runM });
  }
  return track;
}
