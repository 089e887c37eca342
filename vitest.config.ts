import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/test/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: [
            'server/test/system/**',
            ...(process.env.TEST_DATABASE_URL ? [] : ['**/*.{race,postgres}.test.ts']),
          ],
          globalSetup: 'server/test/support/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      // Minutes each, so they have their own commands.
      {
        test: {
          name: 'system',
          include: ['server/test/system/*.test.ts'],
          testTimeout: 900_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
