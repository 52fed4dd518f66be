const { availableParallelism } = require('node:os');

module.exports = {
  // Jest would leave one of two cores idle or, given many, use up PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Only ends a test that hangs: timings belong to the benchmark.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'app',
      testEnvironment: './test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
      setupFiles: ['./test/support/seedProperties.ts'],
      transform: { '\\.ts$': '@sucrase/jest-plugin' },
    },
    '<rootDir>/test/native',
    '<rootDir>/server',
  ],
};
