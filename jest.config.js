const expoPreset = require('jest-expo/jest-preset');

const PLAIN_TESTS = '(lib|dev|locales|constants)/.*\\.test\\.ts$';
const ES_MODULE_PACKAGES = ['@kayahr/text-encoding', '@shopify/flash-list', '@gorhom'];
const ignoredPaths = ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/\\.cache/', '/dist/'];

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  expoIgnorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ...otherIgnorePatterns,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testRegex: PLAIN_TESTS,
      testPathIgnorePatterns: ignoredPaths,
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: [...ignoredPaths, PLAIN_TESTS],
      transformIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    },
  ],
};
