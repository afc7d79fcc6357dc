const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/__tests__/phone/**/*.test.ts?(x)'],
  // The platform presets name Metro as Babel's caller; this list adds the packages that ship only ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@sentry|@maplibre|standard-navigation))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which on two cores is half.
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/__tests__', '<rootDir>/src'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/', '/__tests__/server/'],
      transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
    },
    phone('ios'),
    phone('android'),
    '<rootDir>/__tests__/server/jest.config.js',
  ],
};
