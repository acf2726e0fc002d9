const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dist/'];

// The sheet library runs unmocked, so Babel must compile its worklets.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@gorhom|')
);

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/{native,screens}/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/native/setUpLibraryMocks.ts'],
  transformIgnorePatterns,
  // Metro resolves the package's `react-native` field, which Jest ignores.
  moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  modulePathIgnorePatterns,
});

module.exports = {
  // With an empty cache, the first screen test also transforms React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/native/', '/__tests__/screens/'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
