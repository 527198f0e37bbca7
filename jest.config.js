const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'react-native|@react-native|expo|@expo|standard-navigation|@shopify|lucide-react-native';
const NODE_TEST_DIRECTORIES = ['<rootDir>/src/domain', '<rootDir>/src/data'];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testMatch: ['**/*.test.ts?(x)'],
};

/** Runs the phone's code, with real Skia and SQLite. */
function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  const transformer = ['babel-jest', { caller }];
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`, ...transformIgnorePatterns.slice(1)],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/setup-seed.ts',
      '<rootDir>/test/setup-phone.ts',
    ],
  };
}

module.exports = {
  // With a cold cache, the first screen test of each worker also transforms the whole app.
  testTimeout: 400_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      roots: NODE_TEST_DIRECTORIES,
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup-seed.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
