import { countdownTarget } from '../../src/lib/alerts/countdown';
import { variantNamed } from '../../src/lib/settings/variant';
import { DAY_MS, HOUR_MS } from '../../src/lib/time/spans';
import { AVATARS, freeAvatars } from '../../src/lib/voyage/avatars';
import { labelCrew, nameFits, splitNames } from '../../src/lib/voyage/names';
import { newSetup, setupFaults } from '../../src/lib/voyage/setup';
import { MAX_CREW } from '../../src/lib/voyage/voyage';
import { createBilling } from '../../src/services/billing/billing';
import { addVoyage, DEPARTURE, openPhone } from '../support/voyages';

test.each([
  'Anna, Ben Olsen, Søren',
  'Anna, Ben Olsen, and Søren',
  'Anna, Ben Olsen und Søren',
  'Anna\r\nBen Olsen\r\n\r\nSøren\r\n',
  '\ufeff1. Anna\n2) Ben\u00a0 Olsen\n3. \u200eSøren',
  '• Anna\n- Ben Olsen;\tSøren,',
  '"Anna","Ben Olsen"\n◦ Søren',
])('the list %j holds three names', (text) => {
  expect(splitNames(text)).toEqual(['Anna', 'Ben Olsen', 'Søren']);
});

test.each(['Salt and Pepper\nTom & Co', 'Salt and Pepper, Tom & Co'])(
  'the list %j keeps its two names whole',
  (text) => {
    expect(splitNames(text)).toEqual(['Salt and Pepper', 'Tom & Co']);
  },
);

test.each([
  ['', false],
  ['李', true],
  ['x'.repeat(30), true],
  ['x'.repeat(31), false],
  ['𠮷'.repeat(30), true],
  ['कि'.repeat(30), true],
  ['👩‍👩‍👧'.repeat(30), true],
])('the name %j fits: %s', (name, fits) => {
  expect(nameFits(name)).toBe(fits);
});

test('namesakes get numbers that nobody else has', () => {
  const crew = ['Anna', 'anna', 'Anna 2', 'Anna'].map((name, id) => ({ id, name }));
  expect([...labelCrew(crew).values()].map(({ label }) => label)).toEqual(['Anna', 'anna 3', 'Anna 2', 'Anna 4']);
});

test('the largest crew gets a different emoji each', () => {
  expect(new Set(AVATARS).size).toBe(MAX_CREW);
  expect(freeAvatars([{ emoji: AVATARS[0], leftAt: null }], 2)).toEqual([AVATARS[1], AVATARS[2]]);
});

test('a voyage needs a name, and an end within 366 days after its departure', () => {
  const setup = { ...newSetup('UTC', DEPARTURE - 1), name: 'Biscay' };
  expect(setupFaults({ ...setup, endAt: DEPARTURE + 366 * DAY_MS })).toEqual({});
  expect(setupFaults({ ...setup, endAt: DEPARTURE + 366 * DAY_MS + 1 })).toEqual({ endAt: 'tooLong' });
  expect(setupFaults({ ...setup, name: '', endAt: DEPARTURE })).toEqual({
    name: 'nameMissing',
    endAt: 'endBeforeStart',
  });
});

test.each([
  ['', -1, 'firstWatch', 0],
  ['', 1, 'change', 3],
  ['Cleo', 1, 'myWatch', 6],
  ['Cleo', 6, 'myRest', 9],
  ['Cleo', 22, 'end', 24],
])('marked as %j, %d h after departure, the countdown is to %s at %d h', async (me, hours, kind, atHours) => {
  const phone = await openPhone();
  await addVoyage(phone, { me, endAt: DEPARTURE + DAY_MS });
  const target = countdownTarget(phone.app.voyages.active(), DEPARTURE + hours * HOUR_MS);
  expect(target).toMatchObject({ kind, at: DEPARTURE + atHours * HOUR_MS });
});

test.each([
  ['preview', true],
  ['development', true],
  ['store', false],
  ['Preview ', false],
  [undefined, false],
])('in the variant %j, buying grants Pro: %s', async (name, grants) => {
  const billing = createBilling(variantNamed(name));
  expect((await billing.buy()) === 'unavailable').toBe(!grants);
  expect(await billing.isPro()).toBe(grants);
});
