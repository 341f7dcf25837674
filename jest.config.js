// Date assertions use this time zone.
process.env.TZ = 'America/Los_Angeles';

const TRANSFORMED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|sonner-native';

/** Screen tests (.tsx) run under both platform presets. */
function definePlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/setupNativeMocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: 'node', roots: ['src', 'test'], testMatch: ['**/*.test.ts'] },
    definePlatformProject('ios'),
    definePlatformProject('android'),
  ],
};
