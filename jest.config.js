const {availableParallelism} = require('node:os');
const preset = require('@react-native/jest-preset');

/** Packages that publish ES modules, JSX or TypeScript, which Node cannot load. */
const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'uuid',
];

const sharedConfig = {
  // Jest names its transform cache after `id`, so both projects share one.
  id: 'pahiya',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: '<rootDir>/test/support/jest/resolveModule.js',
  transform: {
    ...preset.transform,
    '^.+\\.(js|ts|tsx)$': '<rootDir>/test/support/jest/babelTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/jest/mockLibraries.ts',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/jest/clearPendingTimers.ts',
    '<rootDir>/test/support/jest/setUpNativeLayout.ts',
    '<rootDir>/test/support/jest/setUpTestingLibrary.ts',
    '<rootDir>/test/support/jest/failOnConsoleOutput.ts',
  ],
};

module.exports = {
  testTimeout: 60_000,
  // Jest leaves one core free, which on two cores means a serial run.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // With --expose-gc this collects garbage after each file. Otherwise a worker grows
  // to 2 GB, and freeing that exceeds the 500 ms in which Jest expects it to exit.
  logHeapUsage: true,
  // A worker that still retains more than this is replaced.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/acceptance/'],
    },
    {
      ...sharedConfig,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
      globalSetup: '<rootDir>/test/acceptance/support/startServer.ts',
      globalTeardown: '<rootDir>/test/acceptance/support/stopServer.ts',
    },
  ],
};
