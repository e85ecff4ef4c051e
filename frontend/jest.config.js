// These packages are published as ES modules or untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@gorhom',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/test-utils/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/test-utils/failOnConsoleOutput.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  clearMocks: true,
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves a core idle, which halves the speed on two.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
