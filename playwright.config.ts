import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/web/getLaunchOptions';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    serviceWorkers: 'block',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
