// The system behind expo-location and expo-task-manager. It outlives `jest.resetModules()`, as it outlives a process.
const mockGps = {};
const mockTasks = new Map();

jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => mockTasks.set(name, run) }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => mockGps.foreground,
  requestForegroundPermissionsAsync: async () => mockGps.foreground,
  getBackgroundPermissionsAsync: async () => mockGps.background,
  requestBackgroundPermissionsAsync: async () => mockGps.background,
  hasServicesEnabledAsync: async () => mockGps.switchedOn,
  getCurrentPositionAsync: () => mockGps.position(),
  hasStartedLocationUpdatesAsync: async () => mockGps.started !== null,
  // With location switched off, iOS refuses. Android registers a task that never gets a fix, even in place of a live one.
  async startLocationUpdatesAsync(name, options) {
    if (!mockGps.switchedOn && require('react-native').Platform.OS === 'ios') throw new Error('Location is disabled');
    mockGps.started = { name, options, live: mockGps.switchedOn };
  },
  stopLocationUpdatesAsync: async () => void (mockGps.started = null),
}));

/** `started` is the registered task. Set the other fields to change the system's answers. */
export const gps = mockGps;

export function resetGps() {
  Object.assign(gps, {
    started: null,
    switchedOn: true,
    foreground: { granted: true },
    background: { granted: true },
    position: () => Promise.reject(new Error('No fix')),
  });
}

export const forgetTasks = () => mockTasks.clear();

/** Runs the registered task as the system does. */
export const runTask = (body) => mockTasks.get(gps.started.name)(body);

export function sendFixes(...fixes) {
  const locations = fixes.map(({ at, lat, lon, accuracyM }) => ({
    timestamp: at,
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM },
  }));
  return runTask({ data: { locations }, error: null });
}
