const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first test of a file also waits for Babel to compile React Native.
  testTimeout: 60_000,
};
