import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppScope } from '../../src/hooks/useApp';
import { CrashBoundary } from '../../src/shell/CrashBoundary';
import { createLocalPhone } from '../../src/store/localPhone';
import { presentSheet, SheetStage } from '../../src/ui/sheets';

jest.mock('../../src/ui/Icon', () => ({ Icon: () => null }));
jest.spyOn(console, 'error').mockImplementation(() => undefined);

const failure = new Error('Broken');
function Broken() {
  throw failure;
}

test('a crash is reported, spares what is outside, and has a way back that does not crash again', async () => {
  const { app, services } = createLocalPhone(0);
  render(
    <AppScope value={app}>
      <CrashBoundary>
        <SheetStage>
          <Text>Voyages</Text>
        </SheetStage>
      </CrashBoundary>
      <Text>Alarm</Text>
    </AppScope>,
  );

  await act(async () => void presentSheet(() => <Broken />));
  expect(screen.getByText('This screen stopped working')).toBeTruthy();
  expect(screen.getByText('Alarm')).toBeTruthy();

  fireEvent.press(screen.getByLabelText('Back to the app'));
  expect(screen.getByText('Voyages')).toBeTruthy();
  expect(services.crashes.reported).toEqual([failure]);
});
