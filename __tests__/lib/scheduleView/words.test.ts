import { scheduleDe } from '../../../src/i18n/de/schedule';
import { scheduleEn } from '../../../src/i18n/en/schedule';
import { newestChangeText } from '../../../src/i18n/historyWords';
import { hoursText, movedText, refusalText, warningText } from '../../../src/i18n/scheduleWords';
import { chooseLanguage } from '../../../src/i18n/translate';
import type { Edit } from '../../../src/lib/schedule/edit';
import { planWarnings } from '../../../src/lib/schedule/warnings';
import { HOUR_MS } from '../../../src/lib/time/spans';
import { draft, edited, hour, id, outcomeOf, person, underWay } from '../schedule/ship';

afterEach(() => chooseLanguage(['en']));

const gapsIn = (texts) =>
  typeof texts === 'string'
    ? (texts.match(/%\{\w+\}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, gapsIn(text)]));

test('German fills the same gaps as English', () => {
  expect(gapsIn(scheduleDe)).toEqual(gapsIn(scheduleEn));
});

test('hours are never turned into days', () => {
  expect([54, 7.5, 2.98].map((hours) => hoursText(hours * HOUR_MS))).toEqual(['54\u00a0h', '7.5\u00a0h', '3\u00a0h']);
  chooseLanguage(['de']);
  expect(hoursText(7.5 * HOUR_MS)).toBe('7,5\u00a0h');
});

test.each<[Edit, string]>([
  [{ kind: 'swap', slots: [hour(18), hour(15)] }, 'B and C swapped Wednesday 01:00 and 04:00'],
  [{ kind: 'swap', slots: [hour(3), hour(198)] }, 'B and C swapped Tuesday 13:00 and Wed 9 Jun 16:00'],
  [{ kind: 'assign', slotAt: hour(3), outId: id('B'), inId: id('D') }, 'D took B’s watch on Tuesday 13:00'],
  [
    { kind: 'standDown', id: id('A'), until: hour(9), relieveNow: true },
    'A relieved and stood down until Tuesday 19:00',
  ],
  [{ kind: 'join', members: [person('E'), person('F')] }, 'E and F joined'],
  [{ kind: 'leave', id: id('D') }, 'D left the crew'],
  [{ kind: 'editMember', id: id('D'), changes: { onGalleyList: false } }, 'Changed for D: galley list'],
  [{ kind: 'configure', changes: { watchHours: 4, watchSize: 2 } }, 'Changed: watch length and people per watch'],
  [{ kind: 'configure', changes: { timeZone: 'Etc/GMT+1' } }, 'Ship’s clock moved from UTC to UTC−1'],
])('the history of %j reads "%s"', (edit, text) => {
  const record = edited(underWay(4, { days: 10 }), edit, hour(1));
  expect(newestChangeText(record, 'UTC')).toBe(text);
  expect(newestChangeText(edited(record, { kind: 'undo' }, hour(1)), 'UTC')).toBe(`Undone: ${text}`);
});

test('a refusal names the count, the time or the person', () => {
  const textOf = (record, edit) => {
    const outcome = outcomeOf(record, edit, hour(1));
    return !outcome.ok && refusalText(outcome.refusal, record, 'Europe/Stockholm');
  };
  expect(textOf(draft(1), { kind: 'generate' })).toMatch(/needs at least 2 .* has 1\./);
  expect(textOf(underWay(4), { kind: 'swap', slots: [hour(0), hour(3)] })).toMatch('Tue 1 Jun 12:00 has begun');
  expect(textOf(underWay(4), { kind: 'assign', slotAt: hour(3), outId: id('C'), inId: id('D') })).toBe(
    'C is not on that watch.',
  );
});

test('warnings offer the way out', () => {
  const textsOf = (record) =>
    planWarnings(record, hour(1))
      .map((warning) => warningText(warning, record, 'UTC'))
      .join(' ');
  expect(textsOf(underWay(3, { watchSize: 2 }))).toMatch(/Rest is short.*smaller watch of 1/);
  expect(warningText({ code: 'unevenSwedish', spreadMs: 8 * HOUR_MS }, draft(5), 'UTC')).toMatch(/8\sh.*rotation/);
});

test('only "me" is told of moved watches, and of many only the first', () => {
  const before = underWay(4);
  const after = edited(before, { kind: 'leave', id: id('B') }, hour(1));
  expect(movedText(before, after, hour(1), 'UTC')).toBeNull();
  const mine = { ...after, voyage: { ...after.voyage, meMemberId: id('C') } };
  expect(movedText(before, mine, hour(1), 'UTC')).toMatch(/Now yours: Tuesday 13:00, Tuesday 22:00 and \d+ more\./);
  expect(movedText(mine, mine, hour(1), 'UTC')).toBeNull();
});
