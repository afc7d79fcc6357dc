import type { Position } from './position';

export type PositionProblem = 'unreadable' | 'halfMissing' | 'ambiguous' | 'outOfRange';
type Reading = { position: Position } | { problem: PositionProblem };

const LONGEST_TEXT = 100;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SIGNED_DEGREES = new RegExp(String.raw`^([+-]?${NUMBER})°?( ?[,;/] ?| )([+-]?${NUMBER})°?$`);

const numberIn = (text: string) => Number(text.replace(',', '.'));

function tidied(text: string): string {
  return (
    text
      .toUpperCase()
      // Chat apps wrap numbers in invisible marks.
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .replace(/^ ?LAT[A-Z]*[:=.]? ?(.+?)[,;]? ?L(?:ON|NG)[A-Z]*[:=.]? ?/, '$1; ')
      .replace(/[º˚*]/g, '°')
      .replace(/[′’‘´`″”“"]/g, "'")
      .replace(/[−–]/g, '-')
      // Ost.
      .replace(/O/g, 'E')
      // Almanacs put the minute mark before the decimals: 20'.2
      .replace(/'([.,]\d+)/g, "$1'")
      .replace(/^[ ([]+|[ )\].]+$/g, '')
  );
}

function checked(lat: number, lon: number): Reading {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { position: { lat, lon } } : { problem: 'outOfRange' };
}

function withoutLetters(text: string): Reading {
  const [, lat, between, lon] = SIGNED_DEGREES.exec(text) ?? [];
  if (lat === undefined || lon === undefined) {
    return { problem: (text.match(/\d+(?:\.\d+)?/g) ?? []).length > 1 ? 'ambiguous' : 'halfMissing' };
  }
  // "54,3" may be one number, and "54 20.2" one angle.
  const unclear = between === ',' ? !`${lat}${lon}`.includes('.') : between === ' ' && !/[.,]/.test(lat);
  return unclear ? { problem: 'ambiguous' } : checked(numberIn(lat), numberIn(lon));
}

function angleIn(text: string): number | PositionProblem {
  // A sign beside a letter says the side twice, and perhaps differently.
  if (/(^|[^\d])[+-]\d/.test(text)) return 'ambiguous';
  // Instruments run degrees and minutes together: 5420.2, 01011.1
  const spaced = text.replace(/^\W*(\d{2,3})(\d\d(?:[.,]\d+)?)\W*$/, '$1 $2');
  const parts = (spaced.match(new RegExp(NUMBER, 'g')) ?? []).map(numberIn);
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (degrees === undefined) return 'halfMissing';
  if (parts.length > 3 || !parts.slice(0, -1).every(Number.isInteger)) return 'ambiguous';
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : 'outOfRange';
}

/** Reads a position as sailors write one. It never guesses a hemisphere. */
export function readPosition(typed: string): Reading {
  const text = typed.length <= LONGEST_TEXT ? tidied(typed) : '';
  if (!/^[\dNSEW°'.,;:/+ -]+$/.test(text) || !/\d/.test(text)) return { problem: 'unreadable' };
  const letters = text.match(/[NSEW]/g) ?? [];
  if (letters.length === 0) return withoutLetters(text);
  if (letters.length === 1) return { problem: 'halfMissing' };

  const latSide = letters.findIndex((letter) => 'NS'.includes(letter));
  const lonSide = letters.findIndex((letter) => 'EW'.includes(letter));
  const angles = text.split(/[NSEW]/).filter((part) => /\d/.test(part));
  if (letters.length > 2 || latSide < 0 || lonSide < 0 || angles.length > 2) return { problem: 'ambiguous' };

  const lat = angleIn(angles[latSide] ?? '');
  const lon = angleIn(angles[lonSide] ?? '');
  if (typeof lat === 'string') return { problem: lat };
  if (typeof lon === 'string') return { problem: lon };
  return checked(letters[latSide] === 'S' ? 0 - lat : lat, letters[lonSide] === 'W' ? 0 - lon : lon);
}
