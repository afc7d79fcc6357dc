// These tests run the package's command as a child process and talk to it over loopback.
module.exports = {
  displayName: 'server',
  rootDir: '../..',
  roots: ['<rootDir>/__tests__/server'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
  setupFilesAfterEnv: ['<rootDir>/__tests__/server/support/cleanUp.ts'],
};
