const { availableParallelism } = require('node:os');

const compileWith = tsconfig => ({ '\\.ts$': ['ts-jest', { tsconfig }] });

module.exports = {
  // Jest would leave one of two cores idle or, given many, use up PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'app',
      testEnvironment: './test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
      setupFiles: ['./test/support/seedProperties.ts'],
      transform: compileWith('test/tsconfig.json'),
    },
    '<rootDir>/test/native',
    '<rootDir>/server',
  ],
};
