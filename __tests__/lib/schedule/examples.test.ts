import { finish } from '../../../src/lib/async/work';
import { checkRecord } from '../../../src/lib/schedule/checkRecord';
import { effectOf, movedWatches } from '../../../src/lib/schedule/compare';
import type { Edit } from '../../../src/lib/schedule/edit';
import { fairnessTable } from '../../../src/lib/schedule/fairness';
import type { Plan, VoyageRecord } from '../../../src/lib/schedule/plan';
import { restAdvice } from '../../../src/lib/schedule/restAdvice';
import { mendHoles } from '../../../src/lib/schedule/rolling';
import { planWarnings } from '../../../src/lib/schedule/warnings';
import { whyMe } from '../../../src/lib/schedule/whyMe';
import { HOUR_MS } from '../../../src/lib/time/spans';
import {
  draft,
  edited,
  hour,
  hoursOf,
  id,
  list,
  nameOf,
  outcomeOf,
  person,
  planned,
  spread,
  totals,
  underWay,
} from './ship';

const codes = (record: VoyageRecord, now = hour(0)) => planWarnings(record, now).map(({ code }) => code);
const withPlan = (record: VoyageRecord, plan: Partial<Plan>) => ({ ...record, plan: { ...record.plan, ...plan } });
const swap = (first: number, second: number): Edit => ({ kind: 'swap', slots: [hour(first), hour(second)] });
const leave = (name: string): Edit => ({ kind: 'leave', id: id(name) });

test('Swedish spares join a group, and five groups take an extra step each lap', () => {
  expect(list(planned(5, { system: 'fixed', watchSize: 2 }), 0, 3)).toBe('ABE CD ABE');
  expect(list(planned(5, { system: 'fixed' }), 0, 11)).toBe('A B C D E B C D E A C');
});

test.each(['fixed', 'rotation'] as const)('a small crew takes turns round the list (%s)', (system) => {
  const record = planned(3, { system, watchSize: 2 });
  expect(list(record, 0, 4)).toBe('AB CA BC AB');
  expect(planWarnings(record, 0)).toContainEqual({ code: 'shortRest', eligible: 3, size: 2, offerSize: 1 });
  expect(codes(planned(2, { system, watchSize: 3 }))).toContain('watchSizeDropped');
});

test('the skipper is on neither rota in Skipper Mode, and bosuns take turns', () => {
  const details = { A: { role: 'skipper' }, B: { role: 'bosun' }, D: { role: 'bosun' } } as const;
  const record = planned(4, { skipperMode: true, bosunMode: true, details });
  expect(list(record)).not.toContain('A');
  expect(record.plan.days.map((day) => nameOf(day.galleyMemberId))).not.toContain('A');
  expect(record.plan.days.map((day) => nameOf(day.bosunMemberId)).join('')).toBe('BDBDB');
  expect(codes(planned(4, { bosunMode: true }))).toContain('noBosun');
});

test.each<[string, VoyageRecord, Edit]>([
  ['needsTwo', draft(1), { kind: 'generate' }],
  ['tooManyCrew', draft(60), { kind: 'join', members: [person(60)] }],
  ['tooLong', draft(3), { kind: 'configure', changes: { endAt: hour(366 * 24 + 1) } }],
  ['endBeforeStart', draft(3), { kind: 'configure', changes: { endAt: hour(0) } }],
  ['invalid', draft(3), { kind: 'configure', changes: { timeZone: 'Mars/Olympus' } }],
  ['alreadyDeparted', underWay(3), { kind: 'configure', changes: { startAt: hour(2) } }],
  ['nobodyLeft', edited(underWay(2), leave('A'), hour(1)), leave('B')],
  ['watchBegun', underWay(3), swap(0, 3)],
  ['samePeople', underWay(3), swap(3, 12)],
  ['nothingToUndo', underWay(3), { kind: 'undo' }],
  ['finished', edited(underWay(3), { kind: 'end' }, hour(1)), { kind: 'generate' }],
])('an edit is refused as %s', (code, record, edit) => {
  expect(outcomeOf(record, edit, hour(1))).toMatchObject({ ok: false, refusal: { code } });
});

test('one person left keeps the deck at sea, while a draft loses its schedule', () => {
  const alone = edited(underWay(2), leave('A'), hour(1));
  expect(list(alone, 0, 3)).toBe('A B B');
  expect(codes(alone, hour(1))[0]).toBe('alone');
  expect(edited(planned(2), leave('A'), hour(-1)).plan).toMatchObject({ generated: false, slots: [] });
});

test('starting can move the departure to now, and ending keeps what was stood', () => {
  const early = edited(planned(3), { kind: 'start', departNow: true }, hour(-0.5));
  expect(early.plan.slots[0]!.startAt).toBe(hour(-0.5));
  expect(edited(early, { kind: 'end' }, hour(3.5)).plan.slots.map(hoursOf)).toEqual([3, 1]);
});

test('a relief splits the watch, and the hours stood count', () => {
  const record = edited(underWay(4), { kind: 'standDown', id: id('A'), until: null, relieveNow: true }, hour(1));
  expect(list(record, 0, 5)).toBe('A B C D B');
  expect(record.plan.slots.slice(0, 3).map(hoursOf)).toEqual([1, 2, 3]);
  expect(fairnessTable(record, hour(1)).rows[0]).toMatchObject({ stoodMs: HOUR_MS, plannedMs: 0 });
});

test('a swap shows its effect, survives regenerating, and is named when it becomes impossible', () => {
  const before = underWay(4);
  const after = edited(before, swap(15, 30), hour(1));
  expect(effectOf(before, after, hour(1)).doubles.flatMap(({ memberIds }) => memberIds.map(nameOf))).toEqual([
    'C',
    'B',
  ]);
  expect(movedWatches(before, after, id('B'), hour(1))).toEqual({
    gone: [{ startAt: hour(15), endAt: hour(18) }],
    added: [{ startAt: hour(30), endAt: hour(33) }],
  });
  const again = edited(after, { kind: 'generate' }, hour(1));
  expect(whyMe(again, hour(30))).toMatchObject([{ memberId: id('B'), reason: 'byHand' }]);
  expect(codes(again)).not.toContain('doubleWatch');
  expect(outcomeOf(again, leave('B'), hour(1))).toMatchObject({
    lostEdits: [{ startAt: hour(30), cause: 'unavailable' }],
  });
});

test('with under three full watches, the turns fall into step with a swap in good time', () => {
  for (let first = 24; first < 45; first += 3) {
    const swapped = edited(underWay(7, { watchSize: 3 }), swap(first, first + 24), hour(1));
    expect(codes(edited(swapped, { kind: 'generate' }, hour(1)))).not.toContain('doubleWatch');
  }
});

test('a pair’s double watch is one warning', () => {
  const doubled = edited(underWay(8, { watchSize: 2 }), swap(3, 12), hour(1));
  expect(planWarnings(doubled, hour(1)).filter(({ code }) => code === 'doubleWatch')).toEqual([
    { code: 'doubleWatch', memberIds: [id('A'), id('B')], startAt: hour(0), endAt: hour(6) },
    { code: 'doubleWatch', memberIds: [id('C'), id('D')], startAt: hour(12), endAt: hour(18) },
  ]);
});

test('a couple keep the double watch with which a swap is paid back', () => {
  const again = edited(edited(underWay(2), swap(9, 18), hour(1)), { kind: 'generate' }, hour(1));
  expect(list(again, 0, 10)).toBe('A B A A B A B B A B');
  expect(fairnessTable(again, hour(1)).verdict.deckSpreadMs).toBe(0);
});

test('shared nights keep their least rest after a watch set by hand', () => {
  const swapped = edited(underWay(9, { shareNights: true }), swap(36, 51), hour(13));
  const { rows } = fairnessTable(edited(swapped, { kind: 'generate' }, hour(13)), hour(13));
  expect(Math.min(...rows.map((row) => row.shortestRestMs!))).toBeGreaterThanOrEqual(12 * HOUR_MS);
});

test('each turn has its true reason', () => {
  const reasons = (record: VoyageRecord) => record.plan.slots.slice(0, 4).map((slot) => slot.why[0]);
  expect(reasons(planned(3))).toEqual(['listOrder', 'listOrder', 'fewestHours', 'longestRest']);
  expect(reasons(planned(3, { system: 'fixed' }))[0]).toBe('groupTurn');
  expect(whyMe(planned(3), hour(9))).toMatchObject([{ deckMs: 3 * HOUR_MS, restMs: 6 * HOUR_MS }]);
});

test('four people on 3 h watches are told of uneven nights, and sharing evens them', () => {
  const plain = planned(4, { days: 18 });
  expect(codes(plain)).toEqual(['unevenNights']);
  const shared = edited(plain, { kind: 'configure', changes: { shareNights: true } }, hour(-1));
  expect(codes(shared)).toEqual([]);
  expect(shared.plan.slots.flatMap((slot) => slot.why)).toContain('evenNights');
});

test('someone who returns does not overtake others by their place in the list', () => {
  const before = underWay(7, { watchSize: 2, watchHours: 6, days: 10 });
  const after = edited(before, { kind: 'standDown', id: id('B'), until: hour(50), relieveNow: false }, hour(19));
  const since = after.plan.slots.filter((slot) => slot.startAt >= hour(50));
  expect(spread(totals(since, [...'ABCDEFG'].map(id)))).toBe(6);
});

test('regenerating shared nights with nothing changed moves nobody’s watch', () => {
  const record = underWay(8, { watchSize: 3, watchHours: 5, days: 17, startAt: hour(13), shareNights: true });
  expect(list(edited(record, { kind: 'generate' }, hour(26)))).toBe(list(record));
});

test('rest advice names too little rest and broken rest', () => {
  const advice = (record: VoyageRecord) => [...new Set(restAdvice(record, hour(0)).map(({ code }) => code))];
  expect(advice(planned(3))).toEqual([]);
  expect(advice(planned(2, { watchHours: 4 }))).toEqual(['brokenRest']);
  expect(advice(planned(3, { watchSize: 2, watchHours: 6 }))).toEqual(['littleRest']);
});

test('a lost day is planned again if it is still to come, and tolerated if it is past', () => {
  const whole = underWay(5);
  const holed = withPlan(whole, { slots: whole.plan.slots.filter((_, index) => index < 8 || index >= 16) });
  expect(checkRecord(holed)).toEqual({ code: 'gap', at: hour(24) });
  expect(finish(mendHoles(holed, hour(1))).plan.slots).toEqual(whole.plan.slots);
  const later = finish(mendHoles(holed, hour(50)));
  expect(checkRecord(edited(later, leave('A'), hour(50)))).toBeNull();
});

test('a record from a file is checked for meaning', () => {
  const record = planned(3);
  expect(checkRecord({ ...record, crew: record.crew.slice(1) })).toMatchObject({ code: 'unknownMember' });
  expect(checkRecord({ ...record, crew: [...record.crew, record.crew[0]!] })).toMatchObject({
    code: 'duplicateMember',
  });
  const slots = [record.plan.slots[0]!, ...record.plan.slots];
  expect(checkRecord(withPlan(record, { slots }))).toEqual({ code: 'overlap', at: hour(0) });
});

test('the undo stack stays small on the largest voyage', () => {
  let record = underWay(60, { days: 366, watchHours: 2, watchSize: 4 });
  for (const name of 'ABCDEFGH') record = edited(record, leave(name), hour(1));
  expect(JSON.stringify(record.plan.undo).length).toBeLessThan(101_000);
  expect(record.plan.undo.length).toBeGreaterThan(1);
});
