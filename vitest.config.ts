import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/test/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.race.test.ts'],
          globalSetup: 'server/test/support/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
