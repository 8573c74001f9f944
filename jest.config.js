// The tests that run in plain Node. The app's screen tests have their own config in apps/mobile.
module.exports = {
  roots: ['<rootDir>/packages', '<rootDir>/apps/backend', '<rootDir>/apps/gym-simulator'],
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { module: { type: 'commonjs' } }] },
  // These packages ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|uuid|fastify-type-provider-zod)/)'],
  testTimeout: 60_000,
};
