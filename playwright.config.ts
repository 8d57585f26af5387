import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveApp.ts',
  // Without a GPU, one live preview occupies every core.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // For tests with `cameraSource: 'device'`. It also keeps them away from a real webcam.
    launchOptions: getChromiumLaunchOptions(['--use-fake-device-for-media-stream=device-count=2']),
    screenshot: 'only-on-failure',
  },
});
