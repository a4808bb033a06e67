import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium.js';

export default defineConfig({
  testDir: 'e2e/tests',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    actionTimeout: 20_000,
    navigationTimeout: 20_000,
    // Tests of offline start turn it on. Elsewhere it would only copy the app into each new profile.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  // A test tagged @phone or @desktop runs at that size alone.
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true },
    },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1366, height: 850 } } },
  ],
});
