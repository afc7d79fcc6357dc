import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { bearingToAzimuth } from '@turf/helpers';
import { z } from 'zod';

export const METRES_PER_NM = 1852;

export const positionSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });
export type Position = z.infer<typeof positionSchema>;

/** A position as the receiver reports it. Its accuracy can be unknown or negative. */
export type Fix = Position & { at: number; accuracyM: number | null };

export const lonLat = ({ lat, lon }: Position): [number, number] => [lon, lat];

/** By the haversine formula. */
export function metresBetween(from: Position, to: Position): number {
  return distance(lonLat(from), lonLat(to), { units: 'meters' });
}

/** True bearing, 0 to 360. */
export function bearingDeg(from: Position, to: Position): number {
  return bearingToAzimuth(bearing(lonLat(from), lonLat(to)));
}

export function displaced(from: Position, towardDeg: number, metres: number): Position {
  const [lon = 0, lat = 0] = destination(lonLat(from), metres, towardDeg, { units: 'meters' }).geometry.coordinates;
  return { lat, lon: ((lon + 540) % 360) - 180 };
}
