import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DAY_MS } from '../../src/lib/time/spans';
import { drainPromises } from '../../src/services/clock/localClock';
import { Root } from '../../src/shell/Root';
import { useTheme } from '../../src/theme/theme';
import { afterPaint } from '../../src/ui/afterPaint';
import * as texts from '../../src/ui/Txt';
import { addVoyage, DEPARTURE, openPhone } from '../support/voyages';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('../../src/features/map/SeaMap', () => ({ SeaMap: () => null }));
jest.mock('@react-native-community/datetimepicker', () => () => null);

async function tap(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await act(() => afterPaint().then(drainPromises));
}

async function launch(settings = {}) {
  AppState.currentState = 'active';
  const phone = await openPhone();
  await phone.app.settings.patch(settings);
  await addVoyage(phone, { me: 'Ben' });
  await phone.restart();
  render(<Root app={phone.app} />);
  await act(drainPromises);
  return phone;
}

/** Lists each text as it is drawn, from now on. */
function noteTexts() {
  const drawn = [];
  const { Txt } = texts;
  jest.spyOn(texts, 'Txt').mockImplementation(function NotedTxt(props) {
    drawn.push({ text: props.children, theme: useTheme().name });
    return <Txt {...props} />;
  });
  return drawn;
}
afterEach(() => jest.isMockFunction(texts.Txt) && texts.Txt.mockRestore());

test('the whole app opens on the dashboard, and its tabs and settings draw', async () => {
  const phone = await launch();
  expect(screen.getByTestId('countdown')).toHaveTextContent(/Your watch in3:00:00/);

  await tap('Schedule');
  expect(screen.getAllByTestId('watch-row')[0]).toHaveTextContent(/Anna/);
  await tap('Crew');
  await tap('That’s Me: Cleo');
  expect(screen.getByLabelText('That’s Me: Ben')).not.toBeChecked();
  await tap('Logbook');
  await tap('Anchor');
  // With four tabs hidden, drawing must still come to an end.
  await tap('Watch');
  expect(screen.getByTestId('countdown')).toHaveTextContent(/6:00:00/);
  await tap('Settings');
  expect(screen.getByText('Test alert')).toBeTruthy();
  expect(phone.services.crashes.reported).toEqual([]);
}, 120_000);

test('the ticking countdown redraws only itself', async () => {
  const drawn = noteTexts();
  const { clock } = (await launch()).services;
  await act(() => clock.advanceTo(DEPARTURE + 1000));
  // The tab bar draws itself once more, on a real timer, after it has mounted.
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  drawn.length = 0;
  for (const second of [2, 3, 4]) await act(() => clock.advanceTo(DEPARTURE + second * 1000));
  expect(drawn.map(({ text }) => text)).toEqual(['2:59:58', '2:59:57', '2:59:56']);
});

test('in the red theme, nothing is drawn in another theme first', async () => {
  const drawn = noteTexts();
  await launch({ theme: 'red' });
  expect([...new Set(drawn.map(({ theme }) => theme))]).toEqual(['red']);
});

test('a long voyage shows its dashboard before it has been read whole, and its other tabs wait', async () => {
  AppState.currentState = 'active';
  const phone = await openPhone();
  await addVoyage(phone, { me: 'Ben', endAt: DEPARTURE + 90 * DAY_MS });
  await phone.restart();
  const { keyValue, clock, crashes } = phone.services;
  clock.set(DEPARTURE + 30 * DAY_MS);
  const { get } = keyValue;
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  keyValue.get = (keys) => (keys.length > 50 ? slow.then(() => get(keys)) : get(keys));
  render(<Root app={phone.app} />);
  await act(drainPromises);
  await act(() => clock.advanceTo(clock.now() + 1000));
  expect(screen.getByTestId('current-watch')).toHaveTextContent(/Anna/);
  expect(screen.queryByText('Edit voyage')).toBeNull();

  await tap('Schedule');
  expect(screen.queryAllByTestId('watch-row')).toEqual([]);
  release();
  await act(drainPromises);
  expect(screen.getAllByTestId('watch-row')[0]).toHaveTextContent(/Anna/);
  expect(crashes.reported).toEqual([]);
});
