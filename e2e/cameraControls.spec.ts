import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { extractClipFrame, probeClip } from './support/clips';
import { PRO_PRESET } from './support/fakes';
import { listStoredFiles, waitForOutputFile } from './support/files';
import { expect, test } from './support/fixtures';
import { computeMeanDifference, decodeImage } from './support/images';
import { capturePreview } from './support/preview';
import { enterCamera, getButton, selectOption } from './support/steps';
import { dragFingers } from './support/touch';

const COMPARISON_SIZE = { width: 96, height: 96 };
/** Mean differences in levels of 255. */
const MAX_MATCHING_DIFFERENCE = 4;
const MIN_DISTINCT_DIFFERENCE = 12;

async function compareImages(first: Uint8Array, second: Uint8Array): Promise<number> {
  return computeMeanDifference(
    await decodeImage(first, COMPARISON_SIZE),
    await decodeImage(second, COMPARISON_SIZE),
  );
}

/** Saves the capture that opens in Review, returns to the camera, and returns the saved file. */
async function saveCapture(page: Page, fileIndex = 0): Promise<Buffer> {
  await getButton(page, 'Save').click();
  const { bytes } = await waitForOutputFile(page, fileIndex);
  await page.goBack();
  await expect(page.getByTestId('shutter')).toBeEnabled();
  return bytes;
}

async function takeAndSavePhoto(page: Page, fileIndex: number): Promise<Buffer> {
  await getButton(page, 'Take photo').click();
  return saveCapture(page, fileIndex);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, openApp }) => {
  await openApp(PRO_PRESET);
  await enterCamera(page);
  // A look drifts with time. Without one, pictures that were taken at different times are equal.
  await page.getByRole('slider', { name: 'Intensity' }).press('Home');
});

test('a photo matches the preview in each aspect ratio', async ({ page }) => {
  const aspectRatios = { Full: 390 / 844, '9:16': 9 / 16, '3:4': 3 / 4, '1:1': 1 };
  for (const [index, [name, expectedRatio]] of Object.entries(aspectRatios).entries()) {
    const preview = await capturePreview(page);
    const photo = await takeAndSavePhoto(page, index);
    const { width, height } = await decodeImage(photo);
    expect(width / height, name).toBeCloseTo(expectedRatio, 2);
    expect(await compareImages(photo, preview), name).toBeLessThan(MAX_MATCHING_DIFFERENCE);
    await getButton(page, `Aspect ratio: ${name}`).click();
  }
});

test('a double tap switches to the rear camera, and 2x zoom saves the central half', async ({
  page,
}) => {
  const frontPhoto = await takeAndSavePhoto(page, 0);
  await getButton(page, 'Zoom: 1x').click();
  await page.mouse.dblclick(195, 300);
  // A switch resets the zoom.
  await expect(getButton(page, 'Zoom: 1x')).toBeVisible();
  await expect(page.getByTestId('shutter')).toBeEnabled();
  await getButton(page, 'Zoom: 1x').press('Enter');
  const rearPhoto = await takeAndSavePhoto(page, 1);

  const centralHalf = await sharp(frontPhoto)
    .resize(400, 400, { fit: 'fill' })
    .extract({ left: 100, top: 100, width: 200, height: 200 })
    .toBuffer();
  const unmirrored = await sharp(centralHalf).flop().toBuffer();
  expect(await compareImages(rearPhoto, unmirrored)).toBeLessThan(MAX_MATCHING_DIFFERENCE);
  expect(await compareImages(rearPhoto, centralHalf)).toBeGreaterThan(MIN_DISTINCT_DIFFERENCE);
});

test('a pinch during a square recording zooms the clip as it zooms the preview', async ({
  page,
}) => {
  for (const name of ['Full', '9:16', '3:4']) {
    await getButton(page, `Aspect ratio: ${name}`).click();
  }
  await selectOption(page, 'Video');
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  const widePreview = await capturePreview(page);
  // This is how a screen reader presses the shutter.
  await getButton(page, 'Start recording').dispatchEvent('click');
  await expect(page.getByRole('timer')).toBeVisible();
  await dragFingers(
    page,
    { from: [165, 300], to: [60, 300] },
    { from: [225, 300], to: [330, 300] },
  );
  const zoomedPreview = await capturePreview(page);
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/);
  await getButton(page, 'Stop recording').dispatchEvent('click');

  const clip = await saveCapture(page);
  const { width, height, durationMs } = await probeClip(clip);
  const firstFrame = await extractClipFrame(page, clip, 1);
  const lastFrame = await extractClipFrame(page, clip, durationMs - 100);
  expect(width).toBe(height);
  expect(await compareImages(firstFrame, lastFrame)).toBeGreaterThan(MIN_DISTINCT_DIFFERENCE);
  expect(await compareImages(firstFrame, widePreview)).toBeLessThan(MAX_MATCHING_DIFFERENCE);
  expect(await compareImages(lastFrame, zoomedPreview)).toBeLessThan(MAX_MATCHING_DIFFERENCE);
});

test('the timer takes a photo after its countdown, and none when it is cancelled', async ({
  page,
}) => {
  const preview = await capturePreview(page);
  await getButton(page, 'Timer: Off').click();
  const startTimeMs = performance.now();
  await getButton(page, 'Take photo').click();
  await page.waitForURL(/review/);
  expect(performance.now() - startTimeMs).toBeGreaterThanOrEqual(3000);
  expect(await compareImages(await saveCapture(page), preview)).toBeLessThan(
    MAX_MATCHING_DIFFERENCE,
  );

  await getButton(page, 'Timer: 3 s').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('timer')).toHaveText(/^\d+$/);
  await getButton(page, 'Cancel timer').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  expect((await listStoredFiles(page)).filter((path) => path.includes('source'))).toHaveLength(1);
});
