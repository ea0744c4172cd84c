import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/**/*.test.ts', 'server/**/*.test.ts', 'test/{api,faults}/**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    // Each worker's servers hold connections, and PostgreSQL allows 100 unless told otherwise.
    maxWorkers: 2,
    maxConcurrency: 2,
  },
});
