import { isOutside } from '../../../src/lib/anchor/evidence';
import { isPlausible } from '../../../src/lib/anchor/usable';
import { metresBetween } from '../../../src/lib/geo/position';
import { ANCHOR, at, fixAt, night } from './night';

describe('two fixes outside in a row', () => {
  test('45 m from a 30 m circle sounds on the second fix, with equal coordinates', () => {
    const boat = night().fix(1, 0).fix(2, 45);
    expect(boat.sounding).toEqual([]);
    expect(boat.fix(3, 45).watch.alarms.drag).toEqual({ since: at(3), dismissedAt: null });
  });

  test('a fix inside starts the count again', () => {
    expect(night().fix(1, 45).fix(2, 20).fix(3, 45).sounding).toEqual([]);
  });

  test('a gap does not', () => {
    expect(night().fix(1, 45).fix(3600, 45).sounding).toContain('drag');
  });

  test.each([
    [5, 35],
    [20, 50],
    [90, 50],
    [null, 30],
  ])('an accuracy of %s m puts the limit at %s m', (accuracyM, limitM) => {
    const twice = (metres) => night().fix(1, metres, { accuracyM }).fix(2, metres, { accuracyM }).sounding;
    expect(twice(limitM - 0.1)).toEqual([]);
    expect(twice(limitM + 0.1)).toEqual(['drag']);
  });

  test('exactly on the limit is inside', () => {
    const fix = fixAt(1, 30, { accuracyM: 0 });
    expect(isOutside({ ...ANCHOR, radiusM: metresBetween(ANCHOR, fix) }, fix)).toBe(false);
  });

  test('the date line is no distance', () => {
    expect(isOutside({ lat: -16.8, lon: 179.9999, radiusM: 30 }, fixAt(1, 0, { lat: -16.8, lon: -179.9999 }))).toBe(
      false,
    );
  });
});

describe('an unusable fix neither counts nor resets', () => {
  test.each([
    ['repeated', { at: at(10) }],
    ['older than the last', { at: at(9) }],
    ['over a minute in the future', { at: at(71.001) }],
    ['at 0,0', { lat: 0, lon: 0 }],
    ['with a negative accuracy', { accuracyM: -0.1 }],
    ['worse than 100 m', { accuracyM: 100.1 }],
    ['with no number for its accuracy', { accuracyM: NaN }],
    ['with no number for its time', { at: NaN }],
    ['beyond the pole', { lat: -90.1 }],
    ['beyond 180°', { lon: -180.1 }],
  ])('%s', (_, change) => {
    const { watch } = night().fix(10, 55).tick(11);
    expect(night().fix(10, 55).fix(11, 55, change).watch).toEqual(watch);
    expect(night().fix(10, 55).fix(11, 10, change).fix(12, 55).sounding).toEqual(['drag']);
  });

  test('from before arming', () => {
    expect(
      night()
        .fix(1, 45, { at: at(-0.001) })
        .fix(2, 45).sounding,
    ).toEqual([]);
    expect(
      night()
        .fix(1, 45, { at: at(0) })
        .fix(2, 45).sounding,
    ).toEqual(['drag']);
  });

  test.each([{ at: at(60) }, { lat: 0 }, { lon: 0 }, { lat: 90, lon: 180 }, { accuracyM: 0 }, { accuracyM: 100 }])(
    'but %j is usable',
    (change) => expect(isPlausible(fixAt(0, 0, change), at(0))).toBe(true),
  );
});

describe('a leap', () => {
  test('is held back until it has lasted 15 s', () => {
    const boat = night().fix(1, 0).stay(2, 16, 200, 1).fix(16.999, 200);
    expect(boat.sounding).toEqual([]);
    expect(boat.watch.maxDriftM).toBeCloseTo(0);
    expect(boat.fix(17, 200).sounding).toEqual(['drag']);
    expect(boat.watch.maxDriftM).toBeCloseTo(200);
  });

  test('that ends is forgotten, and the next one is timed afresh', () => {
    const boat = night().fix(1, 0).stay(2, 12, 200).fix(13, 45);
    expect(boat.sounding).toEqual([]);
    expect(boat.stay(14, 24, 200).sounding).toEqual([]);
  });

  test('does not reset the count', () => {
    expect(night().fix(1, 45).fix(2, -10).fix(3, 45).sounding).toEqual(['drag']);
  });

  test('is more than 50 m within 10 s', () => {
    const after = (seconds, metres) =>
      night()
        .fix(1, 0)
        .fix(1 + seconds, metres)
        .fix(2 + seconds, metres).sounding;
    expect(after(10, 50.1)).toEqual([]);
    expect(after(10, 49.9)).toEqual(['drag']);
    expect(after(10.001, 200)).toEqual(['drag']);
  });

  test('of exactly 50 m is none', () => {
    const [from, to] = [
      { lat: 0, lon: 0.0001 },
      { lat: 0, lon: 0.000549660181862269 },
    ];
    expect(metresBetween(from, to)).toBe(50);
    expect(night().fix(1, 0, from).fix(2, 0, to).watch.evidence.leap).toBeNull();
  });

  test('is measured from the fix that the watch was armed with', () => {
    const boat = night(30, fixAt(-1, 10));
    expect(boat.watch.maxDriftM).toBeCloseTo(10);
    expect(boat.fix(1, 200).fix(2, 200).sounding).toEqual([]);
  });
});

describe('nothing hides a drag', () => {
  /** Fixes far outside, each followed by one at the anchor, so that every one of them is held back. */
  const flicker = (...seconds) => seconds.reduce((boat, s) => boat.fix(s - 1, 0).fix(s, 200), night());

  test('a minute of fixes outside sounds whatever lies between them', () => {
    expect(flicker(2, 22, 42, 61.999).sounding).toEqual([]);
    const boat = flicker(2, 22, 42, 62);
    expect(boat.sounding).toEqual(['drag']);
    expect(boat.watch.maxDriftM).toBeCloseTo(200);
  });

  test('more than 20 s between two of them starts the minute again', () => {
    expect(flicker(2, 22, 42.001, 62, 82, 102).sounding).toEqual([]);
    expect(flicker(2, 22, 42.001, 62, 82, 102, 104).sounding).toEqual(['drag']);
  });

  test('a run that is over does not sound again', () => {
    expect(flicker(2, 22, 42, 62).dismiss(63, 'drag').stay(65, 300, 0).sounding).toEqual([]);
  });
});

test('the greatest drift stays when the boat swings back', () => {
  expect(night().fix(1, 25).fix(2, 10).watch.maxDriftM).toBeCloseTo(25);
});
