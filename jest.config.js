const expoPreset = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dist/'];

// Jest's sandbox makes each read of a global slow, which dominates loops over the catalog.
const sandboxInjectedGlobals = ['Array', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

// These packages publish only ES modules, some as .mjs files.
const ES_MODULE_PACKAGES = 'd3-|internmap|flatbush|@shopify/flash-list';
const MJS_TRANSFORM = { '\\.mjs$': 'babel-jest' };

// The sheet library runs unmocked, so Babel must compile its worklets.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(@gorhom|${ES_MODULE_PACKAGES}|`)
);

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/{native,screens}/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/native/setUpLibraryMocks.ts'],
  transform: {
    // The preset's own caller, with the flag that Metro sets for `experiments.reactCompiler`.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
    ...MJS_TRANSFORM,
  },
  transformIgnorePatterns,
  // Metro resolves the package's `react-native` field, which Jest ignores.
  moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  modulePathIgnorePatterns,
});

module.exports = {
  // With an empty cache, the first screen test also transforms React Native.
  testTimeout: 300_000,
  // The default leaves one core idle, which doubles the time on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      sandboxInjectedGlobals,
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/native/', '/__tests__/screens/'],
      transform: { '\\.[jt]sx?$': 'babel-jest', ...MJS_TRANSFORM },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
