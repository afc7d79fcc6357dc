import fc from 'fast-check';

import { displaced, metresBetween } from '../../../src/lib/geo/position';
import { bestFix, stillUseful } from '../../../src/lib/log/bestFix';
import { fillHoles } from '../../../src/lib/log/lateFixes';
import { packTrack, unpackTrack } from '../../../src/lib/log/packing';
import { positionOnTrack } from '../../../src/lib/log/route';
import { fixAt, KIEL, milesOf, minutes, sail, T0, trackOf } from './sailing';

const thrown = (fixes, index, metres, accuracyM = 5) =>
  fixes.with(index, { ...fixes[index], ...displaced(fixes[index], 0, metres), accuracyM });

describe('the track', () => {
  test.each([1, 5, 120])('measures a beat to windward with a fix every %d s', (everyS) => {
    const tacks = Array.from({ length: 12 }, (_, index) => [index % 2 ? 45 : 315, 6, 10]);
    const track = trackOf(sail(tacks, { everyS }));
    expect(Math.abs(milesOf(track) / 12 - 1)).toBeLessThan(0.02);
    expect(track.length).toBeLessThan(70);
  });

  test('counts a slow drift, and a turn back the way it came', () => {
    expect(milesOf(trackOf(sail([[90, 0.3, 600]])))).toBeCloseTo(3, 0.8);
    const thereAndBack = [90, 270].map((course) => [course, 6, 20]);
    expect(milesOf(trackOf(sail(thereAndBack)))).toBeCloseTo(4, 1);
  });

  test('adds nothing for a night of swinging on 45 m of chain', () => {
    const fixes = Array.from({ length: 5000 }, (_, index) => fixAt(index / 10, displaced(KIEL, index * 7, 45)));
    expect(milesOf(trackOf(fixes))).toBe(0);
  });

  test.each([
    ['in the berth', 0, 120],
    ['under way', 6, 120],
    ['in the berth, with dense fixes', 0, 2],
    ['under way, with dense fixes', 6, 2],
  ])('ignores a wild fix %s, whatever accuracy it claims', (_, knots, everyS) => {
    const fixes = sail([[90, knots, 60]], { everyS });
    for (const metres of [900, 3000, 50_000, 5e6]) {
      for (const accuracyM of [5, null, 900]) {
        expect(milesOf(trackOf(thrown(fixes, 13, metres, accuracyM)))).toBeCloseTo(knots, 0.8);
      }
    }
  });

  test('recovers from a first fix on the wrong continent', () => {
    const track = trackOf(thrown(sail([[90, 6, 60]]), 0, 3e6));
    expect(Math.max(...track.map((point) => metresBetween(point, KIEL)))).toBeLessThan(12_000);
    expect(milesOf(track)).toBeGreaterThan(5);
  });

  test('takes late fixes into a hole once', () => {
    const fixes = sail([45, 135].map((course) => [course, 6, 30]));
    const holed = trackOf([...fixes.slice(0, 3), ...fixes.slice(-3)]);
    const edits = fillHoles(holed, fixes);
    const filled = [...new Map([...holed.map((point) => [point.at, point]), ...edits]).values()];
    expect(milesOf(holed)).toBeLessThan(5);
    expect(milesOf(filled)).toBeCloseTo(6, 1);
    expect(fillHoles(trackOf(fixes), fixes).size).toBe(0);
  });

  test('survives packing', () => {
    const track = trackOf(sail([[80, 7, 300]], { from: { lat: -17, lon: 179.8 } }));
    expect(unpackTrack(packTrack(track))).toEqual(track);
  });

  test('gives the position at a moment, but not inside a gap', () => {
    const fixes = sail([[90, 6, 240]], { from: { lat: -17, lon: 179.95 }, everyS: 60 });
    const track = trackOf(fixes.filter((_, index) => index % 2 === 0 && (index < 60 || index > 200)));
    for (let minute = 0; minute < 58; minute++) {
      expect(metresBetween(positionOnTrack(track, minutes(minute)), fixes[minute])).toBeLessThan(5);
    }
    expect(positionOnTrack(track, minutes(120))).toBeNull();
  });
});

describe('the best fix', () => {
  const pick = (...fixes) => bestFix(fixes, T0);

  test('is the nearest in time among the accurate', () => {
    expect(pick(fixAt(-9, KIEL, 3), fixAt(0, KIEL, 101), fixAt(4, KIEL, 100))).toEqual(fixAt(4, KIEL, 100));
  });

  test('is otherwise the most accurate', () => {
    expect(pick(fixAt(0, KIEL, null), fixAt(1, KIEL, 900), fixAt(10, KIEL, 300))).toEqual(fixAt(10, KIEL, 300));
  });

  test('is never from outside ten minutes', () => {
    expect(pick(fixAt(-10.1), fixAt(10.1), fixAt(-180))).toBeNull();
  });

  test('is among the few that are kept', () => {
    const fix = fc.tuple(fc.integer({ min: -30, max: 0 }), fc.constantFrom(5, 80, 150, 900, null));
    fc.assert(
      fc.property(fc.uniqueArray(fix, { selector: ([minute]) => minute }), (drawn) => {
        const fixes = drawn.map(([minute, accuracyM]) => fixAt(minute, KIEL, accuracyM)).sort((a, b) => a.at - b.at);
        expect(bestFix(stillUseful(fixes), T0)).toEqual(bestFix(fixes, T0));
      }),
      { seed: 4 },
    );
  });
});
