/** Runs MapLibre React Native's real components, down to the props and calls that reach native code. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, TurboModuleRegistry } from 'react-native';

import { SeaMap } from '../../src/features/map/SeaMap';
import { AppScope } from '../../src/hooks/useApp';
import { createLocalPhone } from '../../src/store/localPhone';
import { palettes } from '../../src/theme/palettes';
import { ThemeScope } from '../../src/theme/theme';
import { afterPaint } from '../../src/ui/afterPaint';

const mockDownload = jest.fn();
jest.mock('../../assets/map/coast.pmtiles', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownload }) } }));
jest.mock('../../src/ui/Icon', () => ({ Icon: () => null }));
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// The window's size is read now, before every native module turns into MapLibre's.
Dimensions.get('window');
const [setStop, addUrlTransform] = [jest.fn(), jest.fn()];
const nativeModules = jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValue({ setStop, addUrlTransform, setLogLevel() {}, onLog: () => ({ remove() {} }) });

const WEST = { lat: -17, lon: 179.9 };
const EAST = { lat: -17, lon: -179.9 };
const ROUTE = {
  lines: [{ kind: 'route', points: [WEST, EAST] }],
  markers: [WEST, EAST].map((position, index) => ({ id: `entry ${index}`, position })),
};

const native = (name) => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type.match(name));
const nativeMap = () => native(/MapView$/)[0];
const send = (event, nativeEvent = {}) => fireEvent(nativeMap(), event, { nativeEvent });
const pan = (center, userInteraction = true) => send('regionDidChange', { center, zoom: 12, userInteraction });

async function layOut() {
  const layout = { nativeEvent: { layout: { width: 356, height: 296 } } };
  await act(async () => fireEvent(screen.getByTestId('map-area'), 'layout', layout));
  fireEvent(screen.UNSAFE_root.findAll(({ props }) => props.onLayout).at(-1), 'layout', layout);
  send('didFinishLoadingStyle');
}

async function show(props) {
  const { app, services } = createLocalPhone(0);
  const tree = (more) => (
    <AppScope value={app}>
      <ThemeScope value={{ name: 'red', colors: palettes.red }}>
        <SeaMap label="Route" overlay={ROUTE} {...props} {...more} />
      </ThemeScope>
    </AppScope>
  );
  render(tree());
  await act(async () => undefined);
  await layOut();
  return { update: (more) => screen.rerender(tree(more)), reported: services.crashes.reported };
}

beforeEach(() => {
  setStop.mockClear();
  mockDownload.mockResolvedValue({ localUri: 'file:///cache/coast.pmtiles' });
});

test('MapLibre is loaded with the first map, not with the app', async () => {
  const askedFor = () => nativeModules.mock.calls.flat().filter((name) => name.startsWith('MLRN'));
  expect(askedFor()).toEqual([]);
  await show();
  expect(askedFor()).toContain('MLRNMapViewModule');
});

test('it draws from the bundled file alone, in the colours of the theme, and says what it is', async () => {
  await show();
  const { mapStyle } = nativeMap().props;
  expect(mapStyle.match(/\w+:\/\/[^"]*/g)).toEqual(['pmtiles://file:///cache/coast.pmtiles']);
  expect(Object.values(palettes.red)).toEqual(expect.arrayContaining(mapStyle.match(/#\w+/g)));
  expect(screen.getByText(/^Not a chart · ©.OpenStreetMap contributors$/)).toBeTruthy();
});

test('the demo style that iOS starts with is not fetched', async () => {
  await show();
  const demo = 'https://demotiles.maplibre.org/style.json';
  const sentTo = addUrlTransform.mock.calls.map(([, , find, replace]) => demo.replace(new RegExp(find), replace));
  expect(sentTo).toEqual(Platform.OS === 'ios' ? ['about:blank'] : []);
});

test('a route across 180° is drawn and framed the short way', async () => {
  await show();
  const lines = native(/GeoJSONSource$/).find(({ props }) => props.id === 'lines');
  expect(JSON.parse(lines.props.data).features[0].geometry.coordinates).toEqual([
    [179.9, -17],
    [180.1, -17],
  ]);
  expect(Math.abs(setStop.mock.lastCall[1].center[0])).toBeCloseTo(180);
});

test('a tap picks a marker, or else gives the position', async () => {
  const [onMarkerPress, onPositionPress] = [jest.fn(), jest.fn()];
  await show({ onMarkerPress, onPositionPress });
  send('press', { lngLat: [180.105, -17] });
  send('press', { lngLat: [180.5, -17] });
  expect(onMarkerPress.mock.calls).toEqual([['entry 1']]);
  expect(onPositionPress.mock.calls).toEqual([[{ lat: -17, lon: -179.5 }]]);
});

test('a map that the user moved stays put for a new fix, moves for a selection, and can show all again', async () => {
  const { update } = await show();
  const fitted = setStop.mock.lastCall[1];
  pan([0, 0], false);
  expect(screen.queryByLabelText('Show all')).toBeNull();

  pan([179.9, -17]);
  setStop.mockClear();
  update({ overlay: { ...ROUTE, boat: EAST, selectedId: 'entry 0' } });
  expect(setStop).not.toHaveBeenCalled();

  update({ overlay: { ...ROUTE, selectedId: 'entry 1' } });
  expect(setStop.mock.lastCall[1]).toMatchObject({ center: [-179.9, -17], zoom: 12 });
  fireEvent.press(screen.getByLabelText('Show all'));
  await act(afterPaint);
  expect(setStop.mock.lastCall[1]).toEqual(fitted);
});

test('a locked map takes no gestures', async () => {
  await show({ locked: true });
  expect(nativeMap().props).toMatchObject({ dragPan: false, touchZoom: false, doubleTapZoom: false });
});

test('without its coastline the route is still drawn', async () => {
  mockDownload.mockRejectedValue(new Error('No room'));
  await show();
  expect(screen.getByText('The coastline could not be loaded')).toBeTruthy();
  expect(JSON.parse(nativeMap().props.mapStyle).sources).toEqual({});
  expect(native(/GeoJSONSource$/)).toHaveLength(3);
});

test('a map that fails says so, is reported, and can be tried again', async () => {
  const { reported } = await show();
  send('didFailLoadingMap');
  expect(screen.getByText(/The map cannot be shown/)).toBeTruthy();
  expect(reported).toHaveLength(1);
  fireEvent.press(screen.getByLabelText('Try again'));
  await layOut();
  expect(nativeMap()).toBeTruthy();
});

test('an error while drawing stays inside the frame', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { update, reported } = await show();
  update({ overlay: { boat: { lat: NaN, lon: NaN } } });
  expect(screen.getByText(/The map cannot be shown/)).toBeTruthy();
  expect(reported).toHaveLength(1);
});
