const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_AS_MODULES = 'uuid|color|react-error-boundary|@shopify/flash-list';

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'test/phone'],
  globalSetup: './test/phone/support/start-server.mjs',
  globalTeardown: './test/phone/support/stop-server.mjs',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/phone/support/device.js'],
  setupFilesAfterEnv: ['./test/phone/support/switch-off.js'],
  transformIgnorePatterns: [
    transformIgnorePatterns[0].replace('(?!(', `(?!(${SHIPPED_AS_MODULES}|`),
    ...transformIgnorePatterns.slice(1),
  ],
  clearMocks: true,
  testTimeout: 120_000,
};
