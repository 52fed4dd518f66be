module.exports = {
  displayName: 'server',
  testMatch: ['<rootDir>/**/*.spec.ts'],
  transform: { '\\.ts$': ['ts-jest', { tsconfig: '<rootDir>/tsconfig.json' }] },
};
