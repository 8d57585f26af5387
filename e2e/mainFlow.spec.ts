import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { extractClipFrame, measureClipAudio, probeClip } from './support/clips';
import { readCaptureSource, waitForOutputFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  computeGreyLevels,
  computeMeanDifference,
  decodeImage,
  measureWatermarkContrast,
  selectPixels,
} from './support/images';
import {
  enterCamera,
  getButton,
  recordClip,
  selectGlow,
  selectOption,
  takePhoto,
  trimClip,
} from './support/steps';
import { MICROPHONE_TONE_HZ } from '../dev/fakes/camera/createToneStream';

function decodeDataUrl(dataUrl: string): Buffer {
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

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

async function saveCapture(page: Page, outputIndex: number): Promise<Buffer> {
  await getButton(page, 'Save').click();
  return (await waitForOutputFile(page, outputIndex)).bytes;
}

test('a photo matches the preview, sparkles included, despite independent noise', async ({
  page,
  openApp,
}) => {
  await openApp({ noiseStandardDeviation: 1, streamHeightPx: 1280, stillHeightPx: 2048 });
  await enterCamera(page);
  await selectGlow(page, 'Sparkles');

  const preview = await decodeImage(await takePhotoWithPreviewFrame(page));
  const photoFile = await saveCapture(page, 0);
  const photo = await decodeImage(photoFile, preview);
  expect(await sharp(photoFile).metadata()).toMatchObject({
    format: 'jpeg',
    width: 946,
    height: 2048,
  });
  expect(computeMeanDifference(photo, preview)).toBeLessThan(2);

  // Sparkles cover too few pixels to decide the mean, so those pixels are compared separately.
  await getButton(page, 'Edit').click();
  await selectGlow(page, 'Off');
  await getButton(page, 'Done').click();
  const photoWithoutGlow = await decodeImage(await saveCapture(page, 1), preview);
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

test('a 5 s clip trimmed to 4 s at 2x exports 2 s with sound, effect and watermark', async ({
  page,
  openApp,
}) => {
  await openApp();
  await enterCamera(page);
  await selectOption(page, 'Chrome');
  await recordClip(page, 5);
  await trimClip(page, 4000);
  await selectOption(page, '2x');
  // Moves the paused player to the first frame.
  await page.getByRole('slider', { name: 'Trim start' }).press('Home');
  const clip = await saveCapture(page, 0);

  const clipInfo = await probeClip(clip);
  expect(clipInfo).toMatchObject({ videoCodec: 'avc', audioCodec: 'aac', frameCount: 60 });
  expect(Math.abs(clipInfo.durationMs - 2000)).toBeLessThanOrEqual(1000 / 30);

  const audio = await measureClipAudio(page, clip);
  expect(audio.rootMeanSquare).toBeGreaterThan(0.03);
  expect(Math.abs(audio.frequencyHz / MICROPHONE_TONE_HZ - 1)).toBeLessThan(0.01);

  const reviewDataUrl = await page
    .getByTestId('review-picture')
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  const sourceFile = await sharp(await extractClipFrame(page, await readCaptureSource(page), 0))
    .resize(clipInfo.width, clipInfo.height)
    .flop()
    .toBuffer();
  // Review and the export render at different sizes, so both are scaled down.
  const size = { width: clipInfo.width / 2, height: clipInfo.height / 2 };
  const firstFrame = await decodeImage(await extractClipFrame(page, clip, 0), size);
  const reviewFrame = await decodeImage(decodeDataUrl(reviewDataUrl), size);
  expect(computeMeanDifference(firstFrame, await decodeImage(sourceFile, size))).toBeGreaterThan(
    12,
  );
  expect(computeMeanDifference(firstFrame, reviewFrame)).toBeLessThan(6);

  const lastFrame = await decodeImage(await extractClipFrame(page, clip, 1999));
  expect(measureWatermarkContrast(await decodeImage(sourceFile))).toBeLessThan(5);
  expect(measureWatermarkContrast(lastFrame)).toBeGreaterThan(15);
});
