import { dragDelays, falseAlarms } from '../../../scripts/anchor/simulation';

test('a boat that holds raises at most a tenth of the false alarms of the bare rule', () => {
  const { app, bare } = falseAlarms(6, 4);
  expect(bare).toBeGreaterThan(40);
  expect(app).toBeLessThanOrEqual(bare / 10);
});

describe.each([0.1, 0.5, 2])('a drag at %s kn', (dragKn) => {
  test('never sounds later than under the bare rule while it is steady', () => {
    for (const { app, bare } of dragDelays(8, dragKn, false)) {
      expect(bare).toBeLessThan(Infinity);
      expect(app).toBeLessThanOrEqual(bare);
    }
  });

  test('is not missed among glitches', () => {
    for (const { app } of dragDelays(8, dragKn, true)) expect(app).toBeLessThan(Infinity);
  });
});
