const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, or resolve to them under the `react-native` export condition. */
const ES_MODULE_PACKAGES = ['@formatjs', 'lucide-react-native', 'mrz', 'uuid', '@shopify/flash-list'].join(
  '|',
);

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
};

/** Runs every `*.test.tsx` file under the jest-expo preset of `platform`. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/setup/mock-native-libraries.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}|expo/virtual))`],
      setupFilesAfterEnv: ['<rootDir>/test/setup/seed-property-tests.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
