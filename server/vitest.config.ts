import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    setupFiles: 'test/support/seedPropertyTests.ts',
    // Each file has its own server and database, so the modules are loaded only once.
    isolate: false,
    // Vitest leaves one core free, which on two cores means a serial run.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
