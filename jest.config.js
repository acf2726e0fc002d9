const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dist/'];

const createPhoneProject = (platform, directories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: directories.map((name) => `<rootDir>/__tests__/${name}/**/*.test.ts?(x)`),
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/native/', '/__tests__/screens/'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPhoneProject('ios', ['native', 'screens']),
    createPhoneProject('android', ['native']),
  ],
};
