/** App tests. A file named `*.native.test.*` runs for both platforms; any other runs once. */
const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'supercluster',
  'kdbush',
];

/**
 * @param {'ios' | 'android'} platform
 * @param {string} testFilePattern
 * @returns {import('jest').Config}
 */
function createProject(platform, testFilePattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{src,test,plugins,dev/simulator}/**/${testFilePattern}`],
    modulePathIgnorePatterns: ['<rootDir>/(build|\\.cache)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', '*.test.{ts,tsx}'),
    createProject('android', '*.native.test.{ts,tsx}'),
  ],
};
