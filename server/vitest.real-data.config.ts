import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.real-data.test.ts'],
    env: { TZ: 'Asia/Tokyo' },
    maxWorkers: 2,
    globalSetup: 'test/globalSetup.ts',
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
