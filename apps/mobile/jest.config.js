const preset = require('jest-expo/jest-preset');

const [ignored, ...neverTransformed] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  moduleNameMapper: {
    // The builds that speak real HTTP and WebSocket from Node.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws', { paths: [`${__dirname}/../backend`] }),
  },
  transformIgnorePatterns: [ignored.replace('(?!(', '(?!(uuid|@bugsnag|'), ...neverTransformed],
  testTimeout: 60_000,
  // Each worker also runs a backend and its database.
  maxWorkers: '50%',
};
