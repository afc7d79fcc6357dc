import { readNumber } from '../../../src/lib/anchor/typedNumber';

test.each([
  [' 12,5 ', 12.5],
  ['.5', 0.5],
  ['045', 45],
  ['1200', 1200],
  ['1,200', null],
  ['1.200', null],
  ['1641', null],
  ['-3', null],
  ['', null],
])('%j is read as %s', (typed, number) => expect(readNumber(typed, 1640)).toBe(number));
