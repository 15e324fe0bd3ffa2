import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,admin}/**/*.test.ts'],
    exclude: ['**/*.real-data.test.ts'],
    // A zone far from every feed's and program's exposes code that uses the process's zone.
    env: { TZ: 'Asia/Tokyo' },
    globalSetup: 'test/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
