import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const chromium =
  process.env.CHROMIUM ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome || true')
    .toString()
    .trim();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './app/test/support/globalSetup.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // With none on the PATH, Playwright looks for the one that it installs itself.
    launchOptions: { executablePath: chromium || undefined },
  },
});
