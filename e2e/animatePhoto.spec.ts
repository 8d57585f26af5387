import { extractClipFrames, probeClip } from './support/clips';
import { expect, test } from './support/fixtures';
import {
  createScenePhoto,
  discardCapture,
  editEffect,
  importPhoto,
  saveCapture,
  SCENE_PHOTO_SIZE,
  waitForReviewPicture,
} from './support/reviewSteps';
import { getButton, selectGlow } from './support/steps';
import { computeMeanDifference, decodeImage } from '../tests/support/images';

const FRAME_COUNT = 120;

test('Animate makes a separate 4 s clip that loops without a jump', async ({ page, openApp }) => {
  await openApp({}, '/gallery');
  await importPhoto(page, await createScenePhoto());
  await editEffect(page, () => selectGlow(page, 'Sparkles'));
  await getButton(page, 'Animate').click();
  await getButton(page, 'Pause').click();

  const clip = await saveCapture(page);
  expect(await probeClip(clip)).toMatchObject({
    ...SCENE_PHOTO_SIZE,
    durationMs: 4000,
    frameCount: FRAME_COUNT,
  });

  const timesMs = Array.from({ length: FRAME_COUNT }, (_, index) => ((index + 0.5) * 1000) / 30);
  const files = await extractClipFrames(page, clip, timesMs);
  const frames = await Promise.all(files.map((file) => decodeImage(file)));
  const [loopDifference, ...neighborDifferences] = frames.map((frame, frameIndex) =>
    computeMeanDifference(frame, frames.at(frameIndex - 1)!),
  );
  expect(loopDifference).toBeLessThanOrEqual(Math.max(...neighborDifferences));
  const sweepDifference = computeMeanDifference(frames[0], frames[FRAME_COUNT / 4]);
  expect(sweepDifference).toBeGreaterThan(2 * loopDifference);

  await discardCapture(page);
  await expect(getButton(page, 'Animate')).toBeVisible();
  await page.reload();
  await waitForReviewPicture(page);
});
