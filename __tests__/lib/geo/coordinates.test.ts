import fc from 'fast-check';

import { formatPosition } from '../../../src/lib/geo/coordinates';
import { metresBetween } from '../../../src/lib/geo/position';
import { readPosition } from '../../../src/lib/geo/typedPosition';

test.each([
  [49.9999999, 10, '50°00.000′N 010°00.000′E'],
  [0, -0.5, '00°00.000′N 000°30.000′W'],
  [-17, 179.9, '17°00.000′S 179°54.000′E'],
  [-0.0000001, -0.0000001, '00°00.000′N 000°00.000′E'],
])('%d, %d is written %s', (lat, lon, text) => {
  expect(formatPosition({ lat, lon })).toBe(text);
});

test.each([
  '54 20.2N 10 11.1E',
  "54°20,2' N 010°11,1' E",
  '54°20,2’ N, 10°11,1’ O',
  '54.3367, 10.185',
  '54.3367,10.185',
  '54.3367 10.185',
  '(54.3367°, +10.185°)',
  '54,3367 10,185',
  '54,3367, 10,185',
  '54,3367; 10,185',
  '54.3367N 10.185E',
  `54°20'12"N 10°11'06"E`,
  "54º 20' 12'' N / 10º 11' 6'' E",
  '54°20′12.0″N 10°11′06.0″E',
  'N54 20.2 E010 11.1',
  'n 54° 20.200 e 10° 11.100',
  '10 11.1E 54 20.2N',
  '54-20.2N 010-11.1E',
  "54°20'.2N 10°11'.1E",
  '5420.2N 01011.1E',
  '\u202a54.3367, 10.185\u202c',
  'Latitude: 54.3367\nLongitude: 10.185',
  "Lat 54*20.2'N, Long 010*11.1'E",
  '5420.200,N,01011.100,E',
  ' 54\u00a020.2 N\n10 11.1 E ',
])('%s is read as Kiel', (text) => {
  expect(readPosition(text).position).toEqual({ lat: expect.closeTo(54.3367, 3), lon: expect.closeTo(10.185, 3) });
});

test.each([
  ['0 00.0N 0 30W', 0, -0.5],
  ['17S 179 54W', -17, -179.9],
  ['−17, −179.9', -17, -179.9],
])('%s keeps its sides', (text, lat, lon) => {
  expect(readPosition(text)).toEqual({ position: { lat, lon } });
});

test.each([
  ["54°20,2' N", 'halfMissing'],
  ['54.3367', 'halfMissing'],
  ['54 20.2N 10 11.1', 'halfMissing'],
  ['54 20.2 10 11.1', 'ambiguous'],
  ['54 20.2', 'ambiguous'],
  ['54,3', 'ambiguous'],
  ['Lon 10.185 Lat 54.3367', 'unreadable'],
  ['54,3,10,1', 'ambiguous'],
  ['-54 20N 10 11E', 'ambiguous'],
  ['54 20N 10 11N', 'ambiguous'],
  ['54.5 20N 10 11E', 'ambiguous'],
  ['54 60N 10 11E', 'outOfRange'],
  ['91, 10.5', 'outOfRange'],
  ['54N 181E', 'outOfRange'],
  ['off Kiel', 'unreadable'],
  ['5'.repeat(100_000), 'unreadable'],
])('typed position %# is refused with its cause', (text, problem) => {
  expect(readPosition(text)).toEqual({ problem });
});

test('what the app writes, it reads back', () => {
  const angle = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: angle(90), lon: angle(180) }), (position) => {
      expect(metresBetween(readPosition(formatPosition(position)).position, position)).toBeLessThan(2);
    }),
    { seed: 4 },
  );
});
