const compileWith = tsconfig => ({ '\\.ts$': ['ts-jest', { tsconfig }] });

module.exports = {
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
