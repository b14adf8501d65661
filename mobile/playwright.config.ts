import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

const STEP_TIMEOUT_MS = 20_000;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: STEP_TIMEOUT_MS, toPass: { timeout: STEP_TIMEOUT_MS } },
  use: {
    // Global setup assigns this before the workers load the configuration.
    baseURL: process.env.E2E_APP_URL,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '{acceptance,flows}/*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.spec.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
