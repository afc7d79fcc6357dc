import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetwork } from '../../src/services/network/network';

const link = (isConnected, type = 'wifi') => ({ type, isConnected, details: {} });

test('the link is followed through the real NetInfo, which sends no request of its own', async () => {
  const { getCurrentState } = NativeModules.RNCNetInfo;
  getCurrentState.mockResolvedValue(link(true));
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  const network = createNetwork();

  const heard = [];
  const stop = network.onChange((online) => heard.push(online));
  expect(await network.isOnline()).toBe(true);

  for (const state of [link(true, 'cellular'), link(false, 'none'), link(false, 'none'), link(true)]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }
  expect(heard).toEqual([false, true]);

  stop();
  getCurrentState.mockResolvedValue(link(false, 'none'));
  expect(await network.isOnline()).toBe(false);
  expect(heard).toEqual([false, true]);
  expect(globalThis.fetch).not.toHaveBeenCalled();
});
