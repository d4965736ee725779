import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['faults/*.test.ts'],
    // Every file uses the same ports.
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 30_000, interval: 100}},
  },
});
