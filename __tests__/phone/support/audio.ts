// The speaker, haptics and battery behind expo-audio, expo-haptics and expo-battery.
const mockHardware = {};

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async (mode) => void (mockHardware.mode = mode),
  createAudioPlayer: () =>
    (mockHardware.player = {
      playing: false,
      // A locked phone refuses without an error: iOS unless the mode mixes, Android if it asks for audio focus.
      play() {
        const mixing = ['mixWithOthers', ...(require('react-native').Platform.OS === 'ios' ? ['duckOthers'] : [])];
        this.playing = mockHardware.mode?.shouldPlayInBackground && mixing.includes(mockHardware.mode.interruptionMode);
      },
      pause() {
        this.playing = false;
      },
    }),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: async (type) => void mockHardware.haptics.push(type),
}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getBatteryLevelAsync: async () => mockHardware.batteryLevel,
  getBatteryStateAsync: async () => mockHardware.batteryState,
  isBatteryOptimizationEnabledAsync: async () => mockHardware.optimised,
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {},
  startActivityAsync: async () => undefined,
}));

export const hardware = mockHardware;

/** A player and its audio mode die with their process. */
export const silenceAudio = () => Object.assign(hardware, { player: null, mode: null });

/** Full and on the charger. */
export function resetHardware() {
  Object.assign(silenceAudio(), { haptics: [], batteryLevel: 1, batteryState: 3, optimised: false });
}
