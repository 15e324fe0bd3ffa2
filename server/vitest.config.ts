import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A zone far from every feed's and program's exposes code that uses the process's zone.
    env: { TZ: 'Asia/Tokyo' },
    // Each worker opens up to 25 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    // No test mocks a module, so a worker imports the app once for all of its files.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['{src,dev,test,admin}/**/*.test.ts'],
          exclude: ['**/*.real-data.test.ts', 'test/production/**'],
          globalSetup: 'test/globalSetup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'production',
          include: ['test/production/*.test.ts'],
          globalSetup: ['test/globalSetup.ts', 'test/production/buildServer.ts'],
        },
      },
    ],
  },
});
