import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { drainPromises } from '../../src/services/clock/localClock';
import { Root } from '../../src/shell/Root';
import { addVoyage, openPhone } from '../support/voyages';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('../../src/features/map/SeaMap', () => ({ SeaMap: () => null }));
jest.mock('@react-native-community/datetimepicker', () => () => null);

async function tap(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await act(drainPromises);
}

test('the whole app opens on the dashboard, and its tabs and settings draw', async () => {
  AppState.currentState = 'active';
  const phone = await openPhone();
  await addVoyage(phone, { me: 'Ben' });
  await phone.restart();
  render(<Root app={phone.app} />);
  await act(drainPromises);
  expect(screen.getByTestId('countdown')).toHaveTextContent(/Your watch in3:00:00/);

  await tap('Schedule');
  expect(screen.getAllByTestId('watch-row')[0]).toHaveTextContent(/Anna/);
  await tap('Crew');
  await tap('That’s Me: Cleo');
  await tap('Logbook');
  await tap('Anchor');
  await tap('Watch');
  expect(screen.getByTestId('countdown')).toHaveTextContent(/6:00:00/);
  await tap('Settings');
  expect(screen.getByText('Test alert')).toBeTruthy();
  expect(phone.services.crashes.reported).toEqual([]);
}, 120_000);
