import { listStoredFiles, readStoredFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  createScenePhoto,
  editEffect,
  importPhoto,
  saveCapture,
  SCENE_PHOTO_SIZE,
  waitForReviewPicture,
} from './support/reviewSteps';
import { getButton, selectOption } from './support/steps';
import { compareImageFiles } from '../tests/support/images';

/** Mean differences, in levels of 255. */
const MAX_SCALING_DIFFERENCE = 3;
const MIN_VISIBLE_DIFFERENCE = 6;

function comparePhotos(first: Buffer, second: Buffer): Promise<number> {
  const size = { width: SCENE_PHOTO_SIZE.width / 4, height: SCENE_PHOTO_SIZE.height / 4 };
  return compareImageFiles(first, second, size);
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({}, '/gallery');
  await importPhoto(page, await createScenePhoto());
});

test('a photo exports an edited look, keeps it after a relaunch, and resets', async ({ page }) => {
  const captured = await saveCapture(page);
  await editEffect(page, () => selectOption(page, 'Chrome'));
  const edited = await saveCapture(page);
  expect(await comparePhotos(edited, captured)).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);

  await expect(async () => {
    const thumbnailPath = (await listStoredFiles(page)).find((path) => /thumbnail/.test(path));
    const thumbnail = await readStoredFile(page, thumbnailPath!);
    expect(await comparePhotos(thumbnail, edited)).toBeLessThan(MAX_SCALING_DIFFERENCE);
  }).toPass();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Chrome' })).toBeVisible();
  await editEffect(page, () => getButton(page, 'Reset').click());
  expect(await comparePhotos(await saveCapture(page), captured)).toBe(0);
});

test('a photo shows the original while held, and exports the dragged light', async ({ page }) => {
  const picture = await waitForReviewPicture(page);
  const expectPicture = (expected: Buffer) =>
    expect
      .poll(async () => comparePhotos(await picture.screenshot(), expected))
      .toBeLessThan(MAX_SCALING_DIFFERENCE);

  await picture.hover();
  await page.mouse.down();
  await expectPicture(await createScenePhoto());
  await page.mouse.up();

  const captured = await saveCapture(page);
  await picture.dragTo(picture, {
    sourcePosition: { x: 40, y: 250 },
    targetPosition: { x: 190, y: 150 },
    steps: 8,
  });
  const relit = await saveCapture(page);
  expect(await comparePhotos(relit, captured)).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
  await expectPicture(relit);
});
