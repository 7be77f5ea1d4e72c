import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: ['**/screenshots/**'],
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  // The tests share one server, whose clock and carrier they change.
  workers: 1,
  forbidOnly: true,
  // Catches a hang. It is not a speed check, so it leaves room for a slow machine.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
    },
  },
});
