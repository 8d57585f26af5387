import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { extractClipFrames, probeClip } from './support/clips';
import { PRO_PRESET } from './support/fakes';
import { listStoredFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { capturePreview } from './support/preview';
import { saveCapture } from './support/reviewSteps';
import {
  enterCamera,
  getButton,
  returnToCamera,
  selectOption,
  setIntensityToZero,
  takePhoto,
} from './support/steps';
import { dragFingers } from './support/touch';
import { compareImageFiles, decodeImage } from '../tests/support/images';

/** Mean differences in levels of 255. */
const MAX_MATCHING_DIFFERENCE = 4;
const MIN_DISTINCT_DIFFERENCE = 12;

async function takeAndSavePhoto(page: Page): Promise<Buffer> {
  await takePhoto(page);
  const photo = await saveCapture(page);
  await returnToCamera(page);
  return photo;
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp(PRO_PRESET);
  await enterCamera(page);
  await setIntensityToZero(page);
});

test('a photo matches the preview in each aspect ratio', async ({ page }) => {
  // The default viewport is almost 9:16.
  await page.setViewportSize({ width: 320, height: 692 });
  const aspectRatios = { Full: 320 / 692, '9:16': 9 / 16, '3:4': 3 / 4, '1:1': 1 };
  for (const [name, expectedRatio] of Object.entries(aspectRatios)) {
    const preview = await capturePreview(page);
    const photo = await takeAndSavePhoto(page);
    const { width, height } = await decodeImage(photo);
    expect(width / height, name).toBeCloseTo(expectedRatio, 2);
    expect(await compareImageFiles(photo, preview), name).toBeLessThan(MAX_MATCHING_DIFFERENCE);
    await getButton(page, `Aspect ratio: ${name}`).click();
  }
});

test('a double tap switches to the rear camera, and 2x zoom saves the central half', async ({
  page,
}) => {
  const frontPhoto = await takeAndSavePhoto(page);
  await getButton(page, 'Zoom: 1x').click();
  await page.mouse.dblclick(160, 200);
  // A switch resets the zoom.
  await expect(getButton(page, 'Zoom: 1x')).toBeVisible();
  await expect(page.getByTestId('shutter')).toBeEnabled();
  await getButton(page, 'Zoom: 1x').press('Enter');
  const rearPhoto = await takeAndSavePhoto(page);

  const centralHalf = await sharp(frontPhoto)
    .resize(400, 400, { fit: 'fill' })
    .extract({ left: 100, top: 100, width: 200, height: 200 })
    .toBuffer();
  const unmirrored = await sharp(centralHalf).flop().toBuffer();
  expect(await compareImageFiles(rearPhoto, unmirrored)).toBeLessThan(MAX_MATCHING_DIFFERENCE);
  expect(await compareImageFiles(rearPhoto, centralHalf)).toBeGreaterThan(MIN_DISTINCT_DIFFERENCE);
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
    { from: [130, 200], to: [30, 200] },
    { from: [190, 200], to: [290, 200] },
  );
  const zoomedPreview = await capturePreview(page);
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/);
  await getButton(page, 'Stop recording').dispatchEvent('click');

  const clip = await saveCapture(page);
  const { width, height, durationMs } = await probeClip(clip);
  const [firstFrame, lastFrame] = await extractClipFrames(page, clip, [0, durationMs - 100]);
  expect(width).toBe(height);
  expect(await compareImageFiles(firstFrame, lastFrame)).toBeGreaterThan(MIN_DISTINCT_DIFFERENCE);
  expect(await compareImageFiles(firstFrame, widePreview)).toBeLessThan(MAX_MATCHING_DIFFERENCE);
  expect(await compareImageFiles(lastFrame, zoomedPreview)).toBeLessThan(MAX_MATCHING_DIFFERENCE);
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
  expect(await compareImageFiles(await saveCapture(page), preview)).toBeLessThan(
    MAX_MATCHING_DIFFERENCE,
  );

  await returnToCamera(page);
  await getButton(page, 'Timer: 3 s').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('timer')).toHaveText(/^\d+$/);
  await getButton(page, 'Cancel timer').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  expect((await listStoredFiles(page)).filter((path) => path.includes('source'))).toHaveLength(1);
});
