import { METRES_PER_NM } from '../geo/position';
import { METRES_PER_FOOT, type LengthUnit } from '../settings/settings';
import { metresPerPoint, type MapView } from './view';

const METRES_PER = { nm: METRES_PER_NM, m: 1, ft: METRES_PER_FOOT };
const LONGEST_POINTS = 90;

export type Scale = { amount: number; unit: keyof typeof METRES_PER; widthPoints: number };

/** The longest round distance that fits the scale bar: nautical miles from one mile up, else metres or feet. */
export function scaleOf(view: MapView, shortUnit: LengthUnit): Scale {
  const longestM = LONGEST_POINTS * metresPerPoint(view);
  const unit = longestM >= METRES_PER_NM ? 'nm' : shortUnit;
  const longest = longestM / METRES_PER[unit];
  const power = 10 ** Math.floor(Math.log10(longest));
  const amount = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return { amount, unit, widthPoints: (LONGEST_POINTS * amount) / longest };
}
