import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AnchorAlarmLayer } from '../../src/features/anchor/AnchorAlarmLayer';
import { AppScope } from '../../src/hooks/useApp';
import { CrashBoundary } from '../../src/shell/CrashBoundary';
import { phoneAtAnchor } from '../support/anchorage';

jest.mock('../../src/ui/Icon', () => ({ Icon: () => null }));
jest.spyOn(console, 'error').mockImplementation(() => undefined);

function Broken() {
  throw new Error('Broken');
}

const tap = (label) => act(async () => void fireEvent.press(screen.getByText(label)));

test('the alarm shows over a crashed app, and a double tap does not silence the alarm behind it', async () => {
  const phone = await phoneAtAnchor();
  await phone.arm();
  render(
    <AppScope value={phone.app}>
      <AnchorAlarmLayer>
        <CrashBoundary>
          <Broken />
        </CrashBoundary>
      </AnchorAlarmLayer>
    </AppScope>,
  );

  await act(() => phone.lie(45, 5, 10));
  expect(screen.getByText('45\u00a0m')).toBeTruthy();
  expect(screen.getByText('Bearing to the anchor: 270°')).toBeTruthy();
  await act(() => phone.wait(130));
  expect(screen.getByText('Also: No GPS position')).toBeTruthy();

  await tap('Dismiss');
  await tap('Dismiss');
  expect(screen.getByText('No GPS position')).toBeTruthy();
  expect(phone.isLoud()).toBe(true);
  await act(() => phone.wait(131));
  await tap('Dismiss');
  expect(phone.isLoud()).toBe(false);
});
