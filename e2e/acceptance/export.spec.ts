import type { Page } from '@playwright/test';

import { MICROPHONE_TONE_HZ } from '../../dev/fakes/camera/createToneStream';
import { compareImageFiles, mirrorImageFile } from '../../tests/support/images';
import { extractClipFrames, measureClipAudio, probeClip } from '../support/clips';
import { getFakeState, PRO_PRESET } from '../support/fakes';
import { listStoredFiles, readCaptureSource } from '../support/files';
import { expect, test } from '../support/fixtures';
import { editEffect, readReviewPicture, saveCapture } from '../support/reviewSteps';
import {
  enterCamera,
  getButton,
  recordClip,
  selectGlow,
  selectOption,
  takePhoto,
  trimClip,
} from '../support/steps';
import { swipeFrom } from '../support/touch';
import {
  MAX_UNMARKED_OPACITY,
  measureWatermarkOpacity,
  MIN_WATERMARK_OPACITY,
} from '../support/watermark';

/** Mean differences, in levels of 255. */
const MIN_EFFECT_DIFFERENCE = 12;
const MAX_REVIEW_DIFFERENCE = 6;

const FRAME_DURATION_MS = 1000 / 30;
/** A pan gesture ignores the movement before its activation. This is half a touch target. */
const MAX_DRAG_ERROR_PX = 22;

/** Drags the handle near `trimEndMs`. A drag is not exact to one frame, so keys set the value. */
async function dragTrimEnd(page: Page, trimEndMs: number): Promise<void> {
  const handle = page.getByRole('slider', { name: 'Trim end' });
  const readTrimEndMs = async () => Number(await handle.getAttribute('aria-valuenow'));
  const durationMs = await readTrimEndMs();
  const { width } = (await page.getByTestId('filmstrip').boundingBox())!;
  await swipeFrom(handle, [width * (trimEndMs / durationMs - 1), 0]);
  await expect
    .poll(async () => (Math.abs((await readTrimEndMs()) - trimEndMs) * width) / durationMs)
    .toBeLessThan(MAX_DRAG_ERROR_PX);
  await trimClip(page, trimEndMs);
}

async function readFirstSourceFrame(page: Page): Promise<Buffer> {
  const [frame] = await extractClipFrames(page, await readCaptureSource(page), [0]);
  return mirrorImageFile(frame);
}

test('acceptance 3: a photo with a locked look is saved with effect and watermark', async ({
  page,
  openApp,
}) => {
  await openApp();
  await enterCamera(page);
  await selectOption(page, 'Oil Slick, locked');
  await takePhoto(page);

  const reviewPicture = await readReviewPicture(page);
  const source = await mirrorImageFile(await readCaptureSource(page));
  await expect(page.getByRole('heading', { name: 'Oil Slick' })).toBeVisible();
  expect(await compareImageFiles(reviewPicture, source)).toBeGreaterThan(MIN_EFFECT_DIFFERENCE);

  const photo = await saveCapture(page);
  const { outputFiles } = await getFakeState(page);
  expect(outputFiles).toMatchObject([{ target: 'library', mimeType: 'image/jpeg' }]);
  expect(await compareImageFiles(photo, reviewPicture)).toBeLessThan(MAX_REVIEW_DIFFERENCE);
  expect(await measureWatermarkOpacity(photo)).toBeGreaterThan(MIN_WATERMARK_OPACITY);
  expect(await measureWatermarkOpacity(source)).toBeLessThan(MAX_UNMARKED_OPACITY);
});

test('acceptance 6: the lock notice names Bokeh, and no file is written', async ({
  page,
  openApp,
}) => {
  await openApp();
  await enterCamera(page);
  await selectGlow(page, 'Bokeh');
  await selectOption(page, 'Video');
  await expect(page.getByTestId('shutter-hint')).toHaveText('Video needs Pro for Bokeh');
  await recordClip(page, 1);

  for (const target of ['Save', 'Share', 'Stories']) {
    await getButton(page, target).click();
    await expect(page.getByRole('alert')).toContainText('You need Pro for Bokeh');
  }
  await expect(page.getByRole('alert').getByRole('button')).toHaveText(['Unlock', 'Change effect']);
  await expect
    .poll(() => listStoredFiles(page))
    .toEqual([expect.stringContaining('/source'), expect.stringContaining('/thumbnail')]);
  expect((await getFakeState(page)).outputFiles).toEqual([]);

  await test.step('the clip exports on the free tier after an edit', async () => {
    await editEffect(page, () => selectGlow(page, 'Off'));
    await expect(getButton(page, 'Unlock')).toBeHidden();
    await trimClip(page, 1000);
    await selectOption(page, '2x');
    const clipInfo = await probeClip(await saveCapture(page));
    expect(clipInfo).toMatchObject({ frameCount: 15, audioCodec: 'aac' });
  });
});

test('acceptance 7: 4 s of Sparkles at 2x exports 2 s with sound, effect and watermark', async ({
  page,
  openApp,
}) => {
  await openApp();
  await enterCamera(page);
  await selectOption(page, 'Chrome');
  await selectGlow(page, 'Sparkles');
  await recordClip(page, 5);
  await dragTrimEnd(page, 4000);
  await selectOption(page, '2x');
  await expect(page.getByText('2.0 s clip · Sparkles')).toBeVisible();
  // Moves the paused player to the first frame.
  await page.getByRole('slider', { name: 'Trim start' }).press('Home');
  const clip = await saveCapture(page);

  const clipInfo = await probeClip(clip);
  expect(clipInfo).toMatchObject({ videoCodec: 'avc', audioCodec: 'aac', frameCount: 60 });
  expect(Math.abs(clipInfo.durationMs - 2000)).toBeLessThanOrEqual(FRAME_DURATION_MS);

  const audio = await measureClipAudio(page, clip);
  expect(audio.rootMeanSquare).toBeGreaterThan(0.03);
  expect(Math.abs(audio.frequencyHz / MICROPHONE_TONE_HZ - 1)).toBeLessThan(0.01);

  const frames = await extractClipFrames(page, clip, [0, 1000, 1999]);
  // Review and the export render at different sizes, so both are scaled down.
  const size = { width: clipInfo.width / 2, height: clipInfo.height / 2 };
  const compareFirstFrame = (file: Buffer) => compareImageFiles(frames[0], file, size);
  expect(await compareFirstFrame(await readFirstSourceFrame(page))).toBeGreaterThan(
    MIN_EFFECT_DIFFERENCE,
  );
  expect(await compareFirstFrame(await readReviewPicture(page))).toBeLessThan(
    MAX_REVIEW_DIFFERENCE,
  );
  for (const frame of frames) {
    expect(await measureWatermarkOpacity(frame)).toBeGreaterThan(MIN_WATERMARK_OPACITY);
  }
});

test('acceptance 8: a paid background-only clip exports with no watermark', async ({
  page,
  openApp,
}) => {
  await openApp(PRO_PRESET);
  await enterCamera(page);
  await page.getByRole('switch', { name: 'Background only' }).click();
  // The scene has no person, so the effect covers the whole frame.
  await expect(page.getByText('No person found')).toBeVisible();
  await recordClip(page, 1);
  await trimClip(page, 1000);
  const clip = await saveCapture(page);

  expect(await probeClip(clip)).toMatchObject({ frameCount: 30, audioCodec: 'aac' });
  const sourceFrame = await readFirstSourceFrame(page);
  for (const frame of await extractClipFrames(page, clip, [0, 500, 999])) {
    expect(await compareImageFiles(frame, sourceFrame)).toBeGreaterThan(MIN_EFFECT_DIFFERENCE);
    expect(await measureWatermarkOpacity(frame)).toBeLessThan(MAX_UNMARKED_OPACITY);
  }
});
