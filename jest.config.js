// The tests that run in plain Node. The app's screen tests have their own config in apps/mobile.
module.exports = {
  roots: ['<rootDir>/packages', '<rootDir>/apps/backend', '<rootDir>/apps/gym-simulator'],
  testMatch: ['**/__tests__/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 60_000,
  // Each worker also runs a backend and its database.
  maxWorkers: '50%',
};
