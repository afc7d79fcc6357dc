import fc from 'fast-check';

import { displaced } from '../../../src/lib/geo/position';
import { scaleOf } from '../../../src/lib/map/scale';
import { fitView, isInView, markerAt, metresPerPoint, wrapLon } from '../../../src/lib/map/view';

const SIZE = { width: 356, height: 296 };
const route = (...points) => ({ lines: [{ kind: 'route', points }] });

describe('framing', () => {
  test('a leg across 180° is framed the short way round', () => {
    const view = fitView(route({ lat: -17, lon: 179.9 }, { lat: -17, lon: -179.9 }), SIZE);
    expect(Math.abs(view.centre.lon)).toBeCloseTo(180);
    expect(view.centre.lat).toBeCloseTo(-17);
    const widthNm = (metresPerPoint(view) * SIZE.width) / 1852;
    expect(widthNm).toBeGreaterThan(11.5);
    expect(widthNm).toBeLessThan(15);
  });

  test('a Pacific crossing of more than half the world is centred on the Pacific', () => {
    const lons = [-80, -110, -140, -170, 160, 130, 100, 90];
    expect(fitView(route(...lons.map((lon) => ({ lat: 0, lon }))), SIZE).centre.lon).toBeCloseTo(-175);
  });

  test('the whole route is in view, anywhere on earth', () => {
    const leg = fc.record({ deg: fc.integer({ min: 0, max: 359 }), m: fc.integer({ min: 0, max: 200_000 }) });
    const start = fc.record({ lat: fc.integer({ min: -65, max: 65 }), lon: fc.integer({ min: -180, max: 180 }) });
    fc.assert(
      fc.property(start, fc.array(leg, { maxLength: 8 }), (first, legs) => {
        const points = legs.reduce((so, { deg, m }) => [...so, displaced(so.at(-1), deg, m)], [first]);
        const view = fitView(route(...points), SIZE);
        // iOS ignores a centre beyond ±180°.
        expect(Math.abs(view.centre.lon)).toBeLessThanOrEqual(180);
        expect(points.filter((point) => !isInView(point, view, SIZE))).toEqual([]);
      }),
      { seed: 4 },
    );
  });

  test('markers and the boat count without a line, and nothing at all shows the world', () => {
    const [marker, boat] = [
      { lat: 54, lon: 10 },
      { lat: 55, lon: 12 },
    ];
    const view = fitView({ markers: [{ id: 'a', position: marker }], boat }, SIZE);
    expect([marker, boat].map((position) => isInView(position, view, SIZE))).toEqual([true, true]);
    expect(fitView({ boat }, SIZE).zoom).toBe(11);
    expect(fitView({}, SIZE).zoom).toBe(0);
  });

  test.each([
    [20, { lat: 54.3, lon: 13.5 }],
    [500, { lat: 70, lon: 19 }],
    [50, { lat: -17, lon: 180 }],
  ])('a circle of %i m fills the radar round its anchor', (radiusM, anchor) => {
    const view = fitView({ anchorage: { anchor, radiusM }, ...route({ lat: 0, lon: 0 }, anchor) }, SIZE);
    expect(wrapLon(view.centre.lon - anchor.lon)).toBeCloseTo(0, 6);
    expect(view.centre.lat).toBeCloseTo(anchor.lat, 5);
    expect(radiusM / metresPerPoint(view)).toBeCloseTo(120, 0);
  });

  test('the radar widens to keep a dragging boat in sight', () => {
    const anchor = { lat: 54.3, lon: 13.5 };
    const boat = displaced(anchor, 10, 400);
    expect(isInView(boat, fitView({ anchorage: { anchor, radiusM: 50 }, boat }, SIZE), SIZE)).toBe(true);
  });
});

describe('a tap', () => {
  const at = { lat: -17, lon: 179.9999 };
  const away = (points) => displaced(at, 90, points * metresPerPoint({ centre: at, zoom: 9 }));
  const marker = (id, points) => ({ id, position: away(points) });

  test('takes the nearest marker under the finger, also across 180°', () => {
    expect(markerAt(at, [marker('far', 22), marker('near', 10), marker('beyond', 30)], 9)?.id).toBe('near');
    expect(markerAt(at, [marker('beyond', 26)], 9)).toBeUndefined();
  });

  test('takes the latest of the entries made in one berth', () => {
    expect(markerAt(at, [marker('first', 3), marker('last', 3)], 9)?.id).toBe('last');
  });
});

test.each([
  [8, 'm', 5, 'nm', 1852],
  [17, 'm', 20, 'm', 1],
  [17, 'ft', 50, 'ft', 0.3048],
])('the scale bar at zoom %i in %s reads %i %s and has that length', (zoom, setting, amount, unit, metres) => {
  const view = { centre: { lat: 60, lon: 18 }, zoom };
  const scale = scaleOf(view, setting);
  expect(scale).toMatchObject({ amount, unit });
  expect(scale.widthPoints * metresPerPoint(view)).toBeCloseTo(amount * metres);
});
