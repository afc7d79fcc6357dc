import { cellsOn, gridDays } from '../../../src/lib/scheduleView/grid';
import { shortTags } from '../../../src/lib/scheduleView/tags';
import { shiftDate } from '../../../src/lib/time/zone';
import { onDeck, planned } from '../schedule/ship';

test('a watch over midnight is on both days', () => {
  const { slots } = planned(3, { watchHours: 5, days: 1 }).plan;
  const row = (date: string) =>
    cellsOn(slots, date, 'UTC').map((cell) => `${onDeck(cell.slot)} ${cell.fromHour}-${cell.toHour}`);
  expect(gridDays(slots, 'UTC')).toEqual({ first: '2027-06-01', count: 2 });
  expect(row('2027-06-01')).toEqual(['A 10-15', 'B 15-20', 'C 20-24']);
  expect(row('2027-06-02')).toEqual(['C 0-1', 'A 1-6', 'B 6-10']);
});

test('a voyage that ends at midnight has no empty day', () => {
  expect(gridDays(planned(3, { days: 14 / 24 }).plan.slots, 'UTC').count).toBe(1);
});

test.each([
  ['Europe/Stockholm', '2027-03-26T10:30Z'],
  ['Europe/Stockholm', '2027-10-29T10:30Z'],
  ['America/Santiago', '2027-09-03T10:00Z'],
  ['America/Santiago', '2027-04-02T10:30Z'],
  ['Asia/Kathmandu', '2027-06-01T10:00Z'],
])('cells fill each day without overlap in %s from %s', (zone, start) => {
  const { slots } = planned(5, { watchHours: 2, startAt: Date.parse(start) }).plan;
  const { first, count } = gridDays(slots, zone);
  for (let day = 1; day < count - 1; day++) {
    const cells = cellsOn(slots, shiftDate(first, day), zone);
    expect([...cells.map((cell) => cell.fromHour), 24]).toEqual([0, ...cells.map((cell) => cell.toHour)]);
  }
});

describe('short tags', () => {
  const tagsOf = (labels: string[]) => [...shortTags(labels.map((label) => ({ id: label, label }))).values()];

  test('tell similar names apart', () => {
    expect(tagsOf(['Anna', 'Anton', 'Anna Berg', 'Anna 2', 'Crew 12', 'J'])).toEqual([
      'An',
      'At',
      'AB',
      'A2',
      '12',
      'J',
    ]);
  });

  test('keep letters whole in any script, and leave out emoji, which the red theme cannot show', () => {
    expect(tagsOf(['李明华', '𠮷田', 'किरण', '⛵ Ole', '🐙'])).toEqual(['李明', '𠮷田', 'किर', 'Ol', '1']);
  });

  test('stay unique and two long for 60 people of one name', () => {
    const tags = tagsOf(Array.from({ length: 60 }, (_, index) => (index === 0 ? 'Jo' : `Jo ${index + 1}`)));
    expect(new Set(tags).size).toBe(60);
    expect(Math.max(...tags.map((tag) => tag.length))).toBe(2);
  });
});
