import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/browser/chromium';

const CHROMIUM_ARGUMENTS = [
  // For tests with `cameraSource: 'device'`. It also keeps them away from a real webcam.
  '--use-fake-device-for-media-stream=device-count=2,fps=8',
  // Only WebGL needs the emulated GPU. The rest of the page is cheaper to draw directly.
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--disable-accelerated-2d-canvas',
  // A test ends before optimising its WebAssembly modules would pay off.
  '--js-flags=--liftoff-only',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveApp.ts',
  // One test computes while the other waits for a recording.
  workers: 2,
  fullyParallel: true,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 60_000, toPass: { timeout: 60_000 } },
  reporter: 'list',
  use: {
    // Without a GPU, every pixel and every animation frame costs CPU time.
    viewport: { width: 320, height: 568 },
    contextOptions: { reducedMotion: 'reduce' },
    hasTouch: true,
    launchOptions: getChromiumLaunchOptions(CHROMIUM_ARGUMENTS),
    screenshot: 'only-on-failure',
  },
});
