import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    setupFiles: 'test/support/seedPropertyTests.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
