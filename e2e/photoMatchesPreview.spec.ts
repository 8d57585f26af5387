import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { editEffect, saveCapture } from './support/reviewSteps';
import { enterCamera, selectGlow, takePhoto } from './support/steps';
import {
  computeGreyLevels,
  computeMeanDifference,
  decodeDataUrl,
  decodeImage,
  selectPixels,
} from '../tests/support/images';

test.use({ viewport: { width: 390, height: 844 } });

/** Takes a photo, and returns as a PNG file the preview frame that was on screen at that moment. */
async function takePhotoWithPreviewFrame(page: Page): Promise<Buffer> {
  const previewCanvas = page.getByTestId('camera-preview').locator('canvas');
  const frameHandle = await previewCanvas.evaluateHandle((canvas: HTMLCanvasElement) => {
    const frame = { dataUrl: '' };
    const { capturePhoto } = devServices.camera;
    devServices.camera.capturePhoto = (outputPath) => {
      frame.dataUrl = canvas.toDataURL();
      return capturePhoto(outputPath);
    };
    return frame;
  });
  await takePhoto(page);
  return decodeDataUrl((await frameHandle.jsonValue()).dataUrl);
}

test('a photo matches the preview, sparkles included, despite independent noise', async ({
  page,
  openApp,
}) => {
  await openApp({ noiseStandardDeviation: 1, streamHeightPx: 1280, stillHeightPx: 2048 });
  await enterCamera(page);
  await selectGlow(page, 'Sparkles');

  const preview = await decodeImage(await takePhotoWithPreviewFrame(page));
  const photoFile = await saveCapture(page);
  const photo = await decodeImage(photoFile, preview);
  expect(await sharp(photoFile).metadata()).toMatchObject({
    format: 'jpeg',
    width: 946,
    height: 2048,
  });
  expect(computeMeanDifference(photo, preview)).toBeLessThan(2);

  // Sparkles cover too few pixels to decide the mean, so those pixels are compared separately.
  await editEffect(page, () => selectGlow(page, 'Off'));
  const photoWithoutGlow = await decodeImage(await saveCapture(page), preview);
  const levelsWithoutGlow = computeGreyLevels(photoWithoutGlow);
  const sparkleIndices = computeGreyLevels(preview).flatMap((level, index) =>
    level - levelsWithoutGlow[index] > 40 ? [index] : [],
  );
  expect(sparkleIndices.length).toBeGreaterThan(100);
  expect(
    computeMeanDifference(
      selectPixels(photo, sparkleIndices),
      selectPixels(preview, sparkleIndices),
    ),
  ).toBeLessThan(20);
});
