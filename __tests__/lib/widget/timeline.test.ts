import fc from 'fast-check';

import { slotAt } from '../../../src/lib/schedule/lookup';
import { widgetTimeline } from '../../../src/lib/widget/timeline';
import { hour, nameOf, underWay } from '../schedule/ship';

const texts = Object.fromEntries(
  ['app', 'noVoyage', 'onWatch', 'changeIn', 'nextWatch', 'startsIn', 'openApp'].map((key) => [key, key]),
);
const notice = (fromMs, body) => ({ fromMs, heading: 'app', body, countdownLabel: null, countdownToMs: null });
const watch = (from, to, body) => ({
  fromMs: hour(from),
  heading: 'onWatch',
  body,
  countdownLabel: 'changeIn',
  countdownToMs: hour(to),
});

test('without an active voyage it says so, for ever', () => {
  expect(widgetTimeline(null, hour(0), texts)).toEqual([notice(0, 'noVoyage')]);
});

test('it starts with the watch in progress, and asks for the app when the watches run out', () => {
  const record = underWay(4, { days: 0.5, watchSize: 2, details: { C: { emoji: '🐙', name: 'Zoë "%s"' } } });
  expect(widgetTimeline(record, hour(7), texts)).toEqual([
    watch(6, 9, '⚓\u00a0A\n⚓\u00a0B'),
    watch(9, 12, '🐙\u00a0Zoë "%s"\n⚓\u00a0D'),
    notice(hour(12), 'openApp'),
  ]);
  expect(widgetTimeline(record, hour(12), texts)).toEqual([notice(0, 'openApp')]);
});

test('before departure it counts down to the first watch', () => {
  expect(widgetTimeline(underWay(3), hour(-2), texts).slice(0, 2)).toEqual([
    { fromMs: 0, heading: 'nextWatch', body: '⚓\u00a0A', countdownLabel: 'startsIn', countdownToMs: hour(0) },
    watch(0, 3, '⚓\u00a0A'),
  ]);
});

test('it stays the same for the whole of a watch, and moves on at the change', () => {
  const at = (ms) => widgetTimeline(underWay(3), ms, texts);
  expect(at(hour(6) - 1)).toEqual(at(hour(3)));
  expect(at(hour(6))[0]).toEqual(watch(6, 9, '⚓\u00a0C'));
});

test('a long voyage hands over more than two weeks, and no more than 200 watches', () => {
  const frames = widgetTimeline(underWay(4, { days: 40, watchHours: 2 }), hour(1), texts);
  expect(frames).toHaveLength(201);
  expect(frames.at(-1)).toEqual(notice(hour(400), 'openApp'));
});

test('at any later time the frame names exactly those on deck', () => {
  const records = [underWay(5, { watchSize: 2 }), underWay(8, { watchSize: 4, system: 'fixed' })];
  const minute = fc.integer({ min: 0, max: 47 * 60 });
  fc.assert(
    fc.property(fc.constantFrom(...records), minute, minute, (record, handed, later) => {
      const at = hour(0) + (handed + later) * 60_000;
      const frame = widgetTimeline(record, hour(0) + handed * 60_000, texts).findLast(({ fromMs }) => fromMs <= at);
      const slot = slotAt(record.plan.slots, at);
      expect(frame.body.match(/[A-Z]/g)).toEqual(slot.memberIds.map(nameOf));
      expect(frame.countdownToMs).toBe(slot.endAt);
    }),
    { seed: 6 },
  );
});
