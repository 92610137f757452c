const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'make-plural',
  'i18n-js',
];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: {
    '\\.(css|bin)$': '<rootDir>/test/support/emptyModule.ts',
    '^~/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

const PLATFORM_TEST_PATTERN = '/test/(screens|device)/';

const createPlatformProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: [PLATFORM_TEST_PATTERN],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
