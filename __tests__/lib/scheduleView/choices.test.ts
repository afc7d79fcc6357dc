import { finish } from '../../../src/lib/async/work';
import { daysToTrade, standDownOrder, standInsFor } from '../../../src/lib/scheduleView/choices';
import { previewHandEdit, previewSharedNights, weighUp } from '../../../src/lib/scheduleView/passes';
import { HOUR_MS } from '../../../src/lib/time/spans';
import { edited, hour, id, nameOf, underWay } from '../schedule/ship';

const standDown = (record, name) =>
  edited(record, { kind: 'standDown', id: id(name), until: null, relieveNow: false }, hour(1));

test('stand-ins come best rested first, without those on the watch or stood down', () => {
  const record = standDown(underWay(5), 'E');
  const standIns = standInsFor(record, record.plan.slots[5]!);
  expect(standIns.map(({ memberId, restMs }) => [nameOf(memberId), restMs])).toEqual([
    ['D', 3 * HOUR_MS],
    ['A', 0],
    ['C', 0],
  ]);
});

test('someone without any watch is the best rested', () => {
  const record = underWay(4, { days: 0.25 });
  expect(standInsFor(record, record.plan.slots[1]!).map(({ restMs }) => restMs)).toEqual([null, null, 0]);
});

test('a galley day is traded only with other cooks and days that are not over', () => {
  const record = underWay(2);
  const { days } = record.plan;
  const offered = daysToTrade(record, days[2]!, hour(20));
  expect(offered.length).toBeGreaterThan(0);
  expect(offered.filter((day) => day.date < '2027-06-02' || day.galleyMemberId === days[2]!.galleyMemberId)).toEqual(
    [],
  );
});

test('those on deck are the first to stand down, and passengers are not offered', () => {
  const record = standDown(underWay(6, { details: { F: { onWatchList: false, onGalleyList: false } } }), 'E');
  expect(standDownOrder(record, hour(7)).map(nameOf)).toEqual(['C', 'D', 'A', 'B']);
});

test('a preview names the watch taken, the double watch and only the lack of sleep that is new', () => {
  const edit = { kind: 'assign', slotAt: hour(8), outId: id('C'), inId: id('B') } as const;
  expect(finish(previewHandEdit(underWay(3, { watchHours: 4 }), edit, hour(1)))).toMatchObject({
    doubles: [{ memberIds: [id('B')], startAt: hour(4), endAt: hour(12) }],
    members: [
      { memberId: id('B'), watches: [{ startAt: hour(8), endAt: hour(12) }] },
      { memberId: id('C'), watches: [] },
    ],
    advice: [{ memberId: id('B'), code: 'brokenRest' }],
  });
  const tired = underWay(2);
  expect(finish(weighUp(tired, hour(1))).advice.map(({ memberId }) => nameOf(memberId))).toEqual(['A', 'B']);
  const swap = finish(previewHandEdit(tired, { kind: 'swap', slots: [hour(6), hour(9)] }, hour(1)));
  expect(swap).toMatchObject({ ok: true, advice: [] });
});

test('a preview passes a refusal on', () => {
  const preview = finish(previewHandEdit(underWay(3), { kind: 'swap', slots: [hour(0), hour(3)] }, hour(1)));
  expect(preview).toEqual({ ok: false, refusal: { code: 'watchBegun', at: hour(0) } });
});

test('the preview of shared nights has the figures that sharing then gives', () => {
  const record = underWay(4, { days: 8 });
  const shared = edited(record, { kind: 'configure', changes: { shareNights: true } }, hour(1));
  const spreadOf = (one) => finish(weighUp(one, hour(1))).verdict.nightSpreadMs;
  expect(finish(previewSharedNights(record, hour(1)))).toMatchObject({
    spreadMs: { before: spreadOf(record), after: spreadOf(shared) },
  });
  expect(spreadOf(shared)).toBeLessThan(spreadOf(record));
});
