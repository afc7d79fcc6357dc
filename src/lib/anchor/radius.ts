import { type Fix, metresBetween, type Position } from '../geo/position';

export const RADIUS_M = { least: 20, most: 500, usual: 50, step: 5 };

/** For the wander of a phone's GPS. */
const MARGIN_M = 10;
const WIDEN_BY_M = 15;

export const clampRadius = (metres: number) => Math.min(RADIUS_M.most, Math.max(RADIUS_M.least, Math.round(metres)));

const roundUp = (metres: number) => clampRadius(Math.ceil(metres / RADIUS_M.step) * RADIUS_M.step);

/** The farthest that a phone at the stern can lie from the anchor, with the chain pulled straight. */
export const radiusForRode = (chainM: number, boatLengthM: number) => roundUp(chainM + boatLengthM + MARGIN_M);

/** A radius that takes the boat in with room to swing, as far as the slider goes. */
export function radiusAround(anchor: Position, boat: Fix): number {
  return roundUp(metresBetween(anchor, boat) + WIDEN_BY_M);
}
