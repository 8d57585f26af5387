import { probeClip } from './support/clips';
import { executeSql } from './support/executeSql';
import { getFakeState } from './support/fakes';
import { listStoredFiles, waitForOutputFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  createScenePhoto,
  discardCapture,
  importPhoto,
  waitForReviewPicture,
} from './support/reviewSteps';
import { enterCamera, getButton, selectOption, takePhoto, trimClip } from './support/steps';

test('a double tap captures, saves, animates, discards and buys once', async ({
  page,
  openApp,
}) => {
  const countCaptures = async () =>
    (await listStoredFiles(page)).filter((path) => path.includes('/source')).length;
  await openApp();
  await enterCamera(page);

  await getButton(page, 'Take photo').dblclick();
  await waitForReviewPicture(page);
  const photoUrl = page.url();
  await getButton(page, 'Save').dblclick();
  await waitForOutputFile(page);
  await getButton(page, 'Animate').dblclick();
  await getButton(page, 'Pause').click();
  expect(await countCaptures()).toBe(2);

  await getButton(page, 'Discard').dblclick();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).dblclick();
  await expect(page).toHaveURL(photoUrl);
  await getButton(page, 'Back').click();
  await getButton(page, 'Pro').dblclick();
  await getButton(page, 'Subscribe').dblclick();

  await expect(page.getByTestId('shutter')).toBeVisible();
  const { outputFiles, store } = await getFakeState(page);
  expect([await countCaptures(), outputFiles.length, store.transactions.length]).toEqual([1, 1, 1]);
});

test('Back during an export completes a save, cancels a share and leaves no partial file', async ({
  page,
  openApp,
}) => {
  async function leaveDuringExport(target: string) {
    // Holds the export before its first frame, however fast the machine is.
    const barrier = await page.evaluateHandle(() => {
      const { promise, resolve } = Promise.withResolvers<void>();
      const { openVideoWriter } = devServices.media;
      devServices.media.openVideoWriter = (options) => promise.then(() => openVideoWriter(options));
      return { resolve };
    });
    await getButton(page, target).click();
    await expect(page.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('trim-bar')).toHaveCount(0);
    await barrier.evaluate(({ resolve }) => resolve());
  }
  await openApp({}, '/gallery');
  await importPhoto(page, await createScenePhoto());
  for (const target of ['Share', 'Save']) {
    await getButton(page, 'Animate').click();
    await getButton(page, 'Pause').click();
    await trimClip(page, 1000);
    await selectOption(page, '2x');
    await leaveDuringExport(target);
  }

  // Exports run in order, so a share that had continued would be the first file.
  const { target, bytes } = await waitForOutputFile(page);
  expect(target).toBe('library');
  expect(await probeClip(bytes)).toMatchObject({ frameCount: 15 });
  await expect
    .poll(async () =>
      (await listStoredFiles(page)).filter((path) => !/source|thumbnail/.test(path)),
    )
    .toEqual([expect.stringMatching(/^captures\/.*\/export/)]);
});

test('a direct link to a deleted capture explains it and leads back', async ({ page, openApp }) => {
  await openApp({}, '/gallery');
  await importPhoto(page, await createScenePhoto());
  await getButton(page, 'Discard').click();
  const captureUrl = page.url();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Nothing captured yet')).toBeVisible();

  await page.goto(captureUrl);
  await expect(page.getByRole('alert')).toContainText('This capture is gone');
  await getButton(page, 'Back to camera').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('Review explains an unknown look and a damaged source, and can discard them', async ({
  page,
  openApp,
}) => {
  await openApp({}, '/gallery');
  await importPhoto(page, await createScenePhoto());
  await waitForReviewPicture(page);
  await executeSql(
    page,
    "UPDATE captures SET settings = json_set(settings, '$.lookId', 'removed')",
  );
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('This effect is not available');

  const sourcePath = (await listStoredFiles(page)).find((path) => path.includes('/source'))!;
  await page.evaluate((path) => devServices.files.writeFile(path, Uint8Array.of(1)), sourcePath);
  await getButton(page, 'Use Rainbow Sheen').click();
  await expect(page.getByRole('alert')).toContainText('This file cannot be opened');

  await discardCapture(page);
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test('a rendering error shows a screen with a way back', async ({ page, openApp }) => {
  await openApp();
  await enterCamera(page);
  await takePhoto(page);
  const views = await page.evaluateHandle(() => {
    const originalViews = { ...devServices.views };
    devServices.views.EffectTileView = () => {
      throw new Error('Injected rendering error');
    };
    return originalViews;
  });

  await getButton(page, 'Edit').click();
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await views.evaluate((originalViews) => void Object.assign(devServices.views, originalViews));
  await getButton(page, 'Back to camera').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await getButton(page, 'Gallery').click();
  await expect(page.getByTestId('gallery-item')).toHaveCount(1);
});
