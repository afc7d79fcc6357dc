import fc from 'fast-check';

import { formatRecoveryCode, parseRecoveryCode } from '../../../src/lib/backup/recoveryCode';

const ID = '10ab5c3e-7d01-4f2a-9b6c-0e1d2f3a4b5c';

test('a code is eight groups of four and reads back as its id', () => {
  expect(formatRecoveryCode(ID)).toBe('10AB 5C3E 7D01 4F2A\n9B6C 0E1D 2F3A 4B5C');
  fc.assert(
    fc.property(fc.uuid(), (id) => parseRecoveryCode(formatRecoveryCode(id)) === id),
    { seed: 7 },
  );
});

test.each([
  ID,
  ' 10ab5C3E7d014f2a9b6c0e1d2f3a4b5c\r\n',
  '10AB–5C3E—7D01\u00a04F2A\n9B6C\t0E1D\u200b2F3A.4B5C',
  'lOAB 5C3E 7DoI 4F2A 9B6C OE1D 2F3A 4B5C',
])('reads %j', (typed) => expect(parseRecoveryCode(typed)).toBe(ID));

test.each(['', ID.slice(1), `${ID}0`, ID.replace('a', 'x')])('turns down %j', (typed) =>
  expect(parseRecoveryCode(typed)).toBeNull(),
);
