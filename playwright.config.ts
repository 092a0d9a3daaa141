import { defineConfig } from '@playwright/test';
import { leanLaunchOptions } from './e2e/support/leanChromium';
import { TABLET } from './e2e/support/screens';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: ['./e2e/support/serveRelease.ts', './e2e/support/cloudBuild.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test often waits for a frame or a timer, so it takes three to keep two cores busy.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: leanLaunchOptions,
    viewport: TABLET,
    hasTouch: true,
    // Installing copies the whole app, which only a test that goes offline needs.
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: 'America/New_York',
  },
});
