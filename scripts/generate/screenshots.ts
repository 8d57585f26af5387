import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { strings } from '@/ui/strings';
import { colors } from '@/ui/tokens';

import { presetFakeState } from '../../e2e/support/fakes';
import { editEffect, importPhoto } from '../../e2e/support/reviewSteps';
import serveApp from '../../e2e/support/serveApp';
import { getButton, selectOption } from '../../e2e/support/steps';
import { getChromiumLaunchOptions } from '../browser/chromium';

const OUTPUT_PATH = 'docs/images/screens.jpg';
const SCENE_PATH = 'dev/fakes/camera/scene.jpg';
const SCENE_HEIGHT_PX = 960;
const VIEWPORT = { width: 390, height: 844 };
const CORNER_RADIUS_PX = 32;
const GAP_PX = 24;
const TIMEOUT_MS = 240_000;
/** Lets the glow particles and the filmstrip settle. */
const SETTLING_MS = 3000;
const PHOTO_LOOK_NAMES = [
  'Dichroic Glass',
  'Silk',
  'Compact Disc',
  'Hologram',
  'Liquid Gold',
  'Prism',
];

/** Waits until every canvas that is on screen, and not under a sheet, has been drawn. */
async function waitForCanvases(page: Page): Promise<void> {
  await page.waitForFunction(
    () => {
      const root = document.querySelector('[role="dialog"]') ?? document;
      return [...root.querySelectorAll('canvas')].every((canvas) => {
        const { left, right } = canvas.getBoundingClientRect();
        if (right <= 0 || left >= innerWidth) return true;
        const context = new OffscreenCanvas(1, 1).getContext('2d')!;
        context.drawImage(canvas, 0, 0);
        return context.getImageData(0, 0, 1, 1).data[3] > 0;
      });
    },
    undefined,
    { polling: 1000 },
  );
}

async function captureScreen(page: Page): Promise<Buffer> {
  await waitForCanvases(page);
  await page.waitForTimeout(SETTLING_MS);
  return page.screenshot({
    style: '[aria-label="Dev panel"] { display: none } * { outline: none }',
  });
}

/** Returns Review of a clip and the Gallery. Imports cost less than captures from a live preview. */
async function captureLibraryScreens(page: Page): Promise<Buffer[]> {
  const scene = await sharp(SCENE_PATH).resize({ height: SCENE_HEIGHT_PX }).png().toBuffer();
  await page.goto('/gallery');
  for (const [index, lookName] of PHOTO_LOOK_NAMES.entries()) {
    await importPhoto(page, scene);
    await editEffect(page, () => selectOption(page, lookName));
    await getButton(page, 'Back').click();
    await page.getByTestId('gallery-item').locator('img').nth(index).waitFor();
  }
  const gallery = await captureScreen(page);
  await importPhoto(page, scene);
  await getButton(page, 'Animate').click();
  await getButton(page, 'Pause').click();
  await page.getByText(strings.review.animated).waitFor({ state: 'hidden' });
  return [await captureScreen(page), gallery];
}

/** Returns the camera and the look grid. */
async function captureCameraScreens(page: Page): Promise<Buffer[]> {
  await page.goto('/');
  await getButton(page, 'Continue').click();
  await selectOption(page, 'Opal');
  const camera = await captureScreen(page);
  await getButton(page, 'All looks').click();
  await page.getByRole('dialog').waitFor();
  return [camera, await captureScreen(page)];
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  await page.goto('/paywall');
  await page.getByTestId('effect-showcase').waitFor();
  const paywall = await captureScreen(page);
  // These come before the camera, whose Gallery button shows the latest capture.
  const libraryScreens = await captureLibraryScreens(page);
  return [...(await captureCameraScreens(page)), ...libraryScreens, paywall];
}

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  const size = `width="${VIEWPORT.width}" height="${VIEWPORT.height}"`;
  const mask = Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS_PX}"/></svg>`);
  return sharp(screenshot)
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

async function writeMontage(screenshots: Buffer[]): Promise<void> {
  const stridePx = VIEWPORT.width + GAP_PX;
  const inputs = await Promise.all(screenshots.map(roundCorners));
  const size = { width: GAP_PX + inputs.length * stridePx, height: VIEWPORT.height + 2 * GAP_PX };
  await sharp({ create: { ...size, channels: 3, background: colors.surfaceRaised } })
    .composite(
      inputs.map((input, index) => ({ input, left: GAP_PX + index * stridePx, top: GAP_PX })),
    )
    .jpeg({ quality: 76, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(OUTPUT_PATH);
}

async function generateScreenshots(): Promise<void> {
  const stopServer = await serveApp();
  try {
    await using browser = await chromium.launch(
      getChromiumLaunchOptions(['--disable-gpu-compositing', '--disable-gpu-rasterization']),
    );
    const page = await browser.newPage({
      baseURL: process.env.APP_URL,
      viewport: VIEWPORT,
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(TIMEOUT_MS);
    // A development server would reload the page whenever a source file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await presetFakeState(page, { streamHeightPx: SCENE_HEIGHT_PX });
    await writeMontage(await captureScreens(page));
    console.log(OUTPUT_PATH);
  } finally {
    await stopServer?.();
  }
}

void generateScreenshots();
