import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../../src/lib/time/spans';

export const ZONES = [
  'UTC',
  'Europe/Stockholm',
  'America/St_Johns',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** A few days before the clocks change in one of the zones, and one date far from any change. */
const SEASONS = ['2027-03-11', '2027-03-25', '2027-03-31', '2027-06-01', '2027-09-01', '2027-09-29', '2027-10-28'];

export const zone = fc.constantFrom(...ZONES);

const departure = fc
  .tuple(fc.constantFrom(...SEASONS), fc.nat(3), fc.nat(95))
  .map(([date, days, quarters]) => Date.parse(date) + days * DAY_MS + quarters * 15 * MINUTE_MS);

export const crewCount = fc.oneof(
  { weight: 3, arbitrary: fc.integer({ min: 2, max: 12 }) },
  fc.integer({ min: 13, max: 60 }),
);

export const setup = fc.record({
  startAt: departure,
  days: fc.integer({ min: 1, max: 14 * 24 }).map((hours) => hours / 24),
  timeZone: zone,
  watchHours: fc.integer({ min: 2, max: 6 }),
  watchSize: fc.integer({ min: 1, max: 4 }),
});

/** The same cases at every run. SEED and RUNS in the environment give others, and more of them. */
export const runs = (count: number) => ({
  seed: Number(process.env.SEED ?? 1),
  numRuns: count * Number(process.env.RUNS ?? 1),
});
