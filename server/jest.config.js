module.exports = {
  displayName: 'server',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/**/*.spec.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  transform: { '\\.ts$': ['ts-jest', { tsconfig: '<rootDir>/tsconfig.json' }] },
};
