const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

/** Tests that render or call a native module. The others are platform-independent and run once. */
const PLATFORM_TESTS = [
  '<rootDir>/**/*.test.tsx',
  '<rootDir>/lib/platform/**/*.test.ts',
  '<rootDir>/nativeAdapters.test.ts',
];

module.exports = {
  projects: [createProject('ios'), { ...createProject('android'), testMatch: PLATFORM_TESTS }],
  // With an empty cache, the first test of a file also waits for Babel to compile React Native.
  testTimeout: 60_000,
};
