import { metresBetween } from '../../../src/lib/geo/position';
import { lineShapes, liveShapes, markerShapes } from '../../../src/lib/map/shapes';

const kinds = ({ features }) => features.map((feature) => feature.properties.kind);
const fiji = { lat: -17, lon: 179.9999 };

test.each([
  [
    [179.9, -179.9],
    [179.9, 180.1],
  ],
  [
    [-179.9, 179.9, -179.8],
    [-179.9, -180.1, -179.8],
  ],
  [
    [-0.5, 0.5],
    [-0.5, 0.5],
  ],
])('a line through %j takes the short way', (lons, drawn) => {
  const [line] = lineShapes([{ kind: 'route', points: lons.map((lon) => ({ lat: -17, lon })) }]).features;
  expect(line.geometry.coordinates).toEqual(drawn.map((lon) => [expect.closeTo(lon), -17]));
});

test('a line needs two points', () => {
  const lines = [[], [fiji], [fiji, fiji]].map((points) => ({ kind: 'gap', points }));
  expect(kinds(lineShapes(lines))).toEqual(['gap']);
});

test('only the selected marker stands out', () => {
  const markers = ['a', 'b'].map((id) => ({ id, position: fiji }));
  expect(kinds(markerShapes(markers, 'b'))).toEqual(['marker', 'selected']);
  expect(kinds(markerShapes(markers, null))).toEqual(['marker', 'marker']);
});

test('the circle has its true radius and stays in one piece across 180°', () => {
  const [circle] = liveShapes(null, { anchor: fiji, radiusM: 50 }).features;
  const [rim] = circle.geometry.coordinates;
  for (const [lon, lat] of rim) {
    expect(metresBetween(fiji, { lat, lon })).toBeCloseTo(50, 1);
    expect(lon).toBeCloseTo(180, 2);
  }
});

test('an alarm changes the circle', () => {
  expect(kinds(liveShapes(null, { anchor: fiji, radiusM: 50, alarming: true }))).toEqual([
    'breached',
    'range',
    'anchor',
  ]);
});

test.each([
  [8, ['accuracy', 'boat']],
  [null, ['boat']],
  [-1, ['boat']],
])('a boat with an accuracy of %s draws %j', (accuracyM, drawn) => {
  expect(kinds(liveShapes({ ...fiji, accuracyM }, null))).toEqual(drawn);
});
