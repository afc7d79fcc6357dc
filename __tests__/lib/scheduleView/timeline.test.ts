import {
  bosunOn,
  clocksDiffer,
  currentIndex,
  earlierIndex,
  firstIndexOn,
  galleyDuring,
  openingIndex,
} from '../../../src/lib/scheduleView/timeline';
import { edited, hour, id, nameOf, planned, underWay } from '../schedule/ship';

test('the list opens at the watch in progress, and at the first before departure or when all is over', () => {
  const record = underWay(4);
  expect([-5, 0, 7, 95.9, 200].map((at) => openingIndex(record, hour(at)))).toEqual([0, 0, 2, 31, 0]);
  const ended = edited(record, { kind: 'end' }, hour(7));
  expect([openingIndex(ended, hour(6.5)), currentIndex(ended, hour(6.5))]).toEqual([0, -1]);
});

test('"Earlier" goes to the start of the day, and then back a day at a time', () => {
  const { slots } = planned(4).plan;
  // Watches start at 10:00, so 2 June has numbers 5 to 12.
  expect([15, 13, 5].map((index) => earlierIndex(slots, index, 'UTC'))).toEqual([13, 5, 0]);
  expect(firstIndexOn(slots, '2027-06-02', 'Pacific/Auckland')).toBe(1);
});

test('a last day that holds only the end of a watch opens at that watch', () => {
  const { slots } = planned(4, { days: 15 / 24 }).plan;
  expect(firstIndexOn(slots, '2027-06-02', 'UTC')).toBe(slots.length - 1);
});

test('an empty galley says whether the cook is on deck or there is none', () => {
  const noCook = { onGalleyList: false };
  const { slots, days } = planned(2, { details: { B: noCook } }).plan;
  expect(galleyDuring(slots[0]!, days)).toEqual({ code: 'galleyOnDeck', memberId: id('A') });
  expect(galleyDuring(slots[1]!, days)).toEqual({ code: 'galley', memberId: id('A') });
  const { plan } = planned(2, { details: { A: noCook, B: noCook } });
  expect(galleyDuring(plan.slots[0]!, plan.days)).toEqual({ code: 'noCook' });
});

test('a day on the phone names the bosun whose duty is mostly on it', () => {
  const record = planned(4, { bosunMode: true, details: { A: { role: 'bosun' }, B: { role: 'bosun' } } });
  const on = (zone: string) => bosunOn(record, '2027-06-03', zone)!;
  expect(['UTC', 'America/New_York', 'Pacific/Auckland'].map((zone) => nameOf(on(zone).memberId))).toEqual([
    'A',
    'A',
    'B',
  ]);
  expect(on('Pacific/Auckland').span).toEqual({ startAt: hour(22), endAt: hour(34) });
  expect(bosunOn(planned(4), '2027-06-03', 'UTC')).toBeNull();
});

test('zones that show the same time are one clock', () => {
  expect(clocksDiffer('Europe/Berlin', 'Europe/Stockholm', hour(0))).toBe(false);
  expect(clocksDiffer('Europe/London', 'UTC', hour(0))).toBe(true);
});
