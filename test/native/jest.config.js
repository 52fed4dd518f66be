const BABEL = { configFile: false, presets: ['module:@react-native/babel-preset'] };

// Expo's Babel preset would write this into its modules.
process.env.EXPO_OS = 'ios';

module.exports = {
  displayName: 'native',
  preset: 'jest-expo/ios',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.tsx'],
  // In React Native's environment, plain libraries such as Redux load builds that need compiling.
  testEnvironment: 'node',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['@shopify/flash-list/jestSetup', '<rootDir>/test/native/setUp.ts'],
  transform: {
    // Babel takes a minute over everything, so it gets only what Sucrase cannot do: Flow and worklets.
    '/node_modules/@?react-native(-community)?/.*\\.js$': ['babel-jest', BABEL],
    '/@gorhom/bottom-sheet/src/': [
      'babel-jest',
      { ...BABEL, plugins: ['react-native-worklets/plugin'] },
    ],
    '\\.m?[jt]sx?$': [
      '@sucrase/jest-plugin',
      { jsxRuntime: 'automatic', jsxImportSource: 'nativewind' },
    ],
    '\\.css$': '<rootDir>/test/native/stylesheetTransformer.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@shopify)',
  ],
};
