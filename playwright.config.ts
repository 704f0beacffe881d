import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/browser/support/chromium';

process.env.TZ = PHONE.timezoneId;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: process.env.BROWSER_RESULTS ?? 'test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  reporter: 'list',
  use: {
    ...PHONE,
    contextOptions: { reducedMotion: PHONE.reducedMotion },
    actionTimeout: 25_000,
    launchOptions,
    screenshot: 'only-on-failure',
  },
});
