import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../src/lib/time/spans';
import { dateIn, hourIn, instantIn, isTimeZone, nextFullHour, utcOffsetMs } from '../../src/lib/time/zone';

const zones = ['UTC', 'Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'America/Santiago'];
const moments = fc.integer({ min: Date.UTC(2026, 0) / MINUTE_MS, max: Date.UTC(2029, 0) / MINUTE_MS });

test('offsets agree with @date-fns/tz, and a clock reading leads back to itself', () => {
  fc.assert(
    fc.property(fc.constantFrom(...zones), moments, (zone, minute) => {
      const at = minute * MINUTE_MS;
      expect(utcOffsetMs(zone, at)).toBe(tzOffset(zone, new Date(at)) * MINUTE_MS + 0);
      expect(hourIn(zone, instantIn(zone, dateIn(zone, at), hourIn(zone, at)))).toBe(hourIn(zone, at));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['Europe/Berlin', '2027-03-28', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['America/Santiago', '2027-09-05', 23],
  ['Australia/Lord_Howe', '2027-10-03', 23.5],
])('in %s, %s has %d hours', (zone, date, hours) => {
  expect((instantIn(zone, date, 24) - instantIn(zone, date)) / HOUR_MS).toBe(hours);
  expect(dateIn(zone, instantIn(zone, date))).toBe(date);
});

test('the next full hour is the one on the local clock', () => {
  expect(nextFullHour('Asia/Kathmandu', Date.parse('2027-06-01T10:00Z'))).toBe(Date.parse('2027-06-01T10:15Z'));
});

test('an unknown zone is told from a known one', () => {
  expect([isTimeZone('Atlantic/Azores'), isTimeZone('Atlantic/Atlantis')]).toEqual([true, false]);
});
