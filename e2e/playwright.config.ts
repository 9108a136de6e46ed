import { defineConfig } from '@playwright/test';
import { findChromium, PHONE_VIEWPORT } from '../dev/chromium';

export default defineConfig({
  globalSetup: './global-setup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    // Far from the deployment's time zone, which alone must define "today".
    timezoneId: 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
