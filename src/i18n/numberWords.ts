import { METRES_PER_NM } from '../lib/geo/position';
import { METRES_PER_FOOT, type LengthUnit, type SpeedUnit } from '../lib/settings/settings';
import { language, t } from './translate';

export function numberText(value: number, decimals = 0): string {
  const text = value.toFixed(decimals).replace(/^-(?=[0.]+$)/, '');
  return language() === 'de' ? text.replace('.', ',') : text;
}

/** A figure and its unit apart, for tiles. `text` joins them. */
export type Quantity = { value: string; unit: string; text: string };

const quantity = (value: string, unit: string): Quantity => ({ value, unit, text: `${value}\u00a0${unit}` });

export function speedIn(unit: SpeedUnit, speedKn: number, decimals = 0): Quantity {
  if (unit === 'kn') return quantity(numberText(speedKn, decimals), 'kn');
  return quantity(numberText((speedKn * METRES_PER_NM) / 3600, decimals), 'm/s');
}

export function lengthIn(unit: LengthUnit, metres: number): Quantity {
  return quantity(numberText(unit === 'm' ? metres : metres / METRES_PER_FOOT), unit);
}

export const nauticalMiles = (nm: number): Quantity => quantity(numberText(nm, 1), t('common.nm'));
