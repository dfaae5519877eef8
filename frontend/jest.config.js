const preset = require('jest-expo/jest-preset');

const [untransformed, ...neverTransformed] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  // These run under Vitest, against the real server.
  testPathIgnorePatterns: ['/node_modules/', '\\.(node|postgres)\\.test\\.ts$'],
  setupFilesAfterEnv: ['./test/device/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/device/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(@noble|cdigit|nativewind|'),
    ...neverTransformed,
  ],
  // A test's first render also compiles the screens, which is slow on a cold cache.
  testTimeout: 120_000,
};
