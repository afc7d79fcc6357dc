import { createLocalServices } from '../../../src/services/localServices';
import { forgetTasks, resetGps } from './location';

const mockPhone = {};

jest.mock('@react-native-async-storage/async-storage', () => ({
  async multiGet(keys) {
    const values = await mockPhone.local.keyValue.get(keys);
    return keys.map((key, index) => [key, values[index]]);
  },
  multiSet: (entries) => mockPhone.local.keyValue.set(entries),
  multiRemove: (keys) => mockPhone.local.keyValue.remove(keys),
  getAllKeys: () => mockPhone.local.keyValue.keys(),
}));
jest.mock('../../../src/services/platformServices', () => ({
  createPlatformServices: () => ({
    ...mockPhone.local,
    keyValue: require('../../../src/services/keyValue/keyValue').createKeyValue(),
    locator: require('../../../src/services/location/locator').createLocator(),
    ...mockPhone.realServices(),
  }),
}));

/**
 * A phone with nothing stored. Storage and location are the phone's own code, and so is what `realServices` requires
 * and returns in each new process. Returns the local services that stand in for the rest, the clock among them.
 */
export function freshPhone(startAt, realServices = () => ({})) {
  resetGps();
  return Object.assign(mockPhone, { local: createLocalServices(startAt), realServices }).local;
}

/** Ends the process, and loads in a new one what the entry file loads before React. Returns its app. */
export function coldStart() {
  forgetTasks();
  mockPhone.local.clock.dropTimers();
  mockPhone.local.network.dropListeners();
  jest.resetModules();
  return require('../../../src/shell/runtime').runningApp;
}
