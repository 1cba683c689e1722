import { defineConfig } from '@playwright/test';

import { CHROMIUM } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: CHROMIUM, actionTimeout: 40_000, serviceWorkers: 'block', locale: 'en-GB', timezoneId: 'UTC' },
  projects: [
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, colorScheme: 'dark' },
    },
    { name: 'desktop', use: { viewport: { width: 1440, height: 900 }, colorScheme: 'light' } },
    { name: 'samples', testDir: 'test/samples', testMatch: '*.spec.ts' },
    { name: 'release', testDir: 'test/release' },
  ],
});
