// The browser adapters whose behaviour depends on real OPFS, MediaRecorder or WebCodecs.
import sharp from 'sharp';

import { extractClipFrames, probeClip } from './support/clips';
import { executeSql } from './support/executeSql';
import { listStoredFiles, readStoredFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton } from './support/steps';
import { compareImageFiles } from '../tests/support/images';

test.beforeEach(async ({ page, openApp }) => {
  // This screen leaves the camera to the test.
  await openApp({ streamHeightPx: 640, stillHeightPx: 1280 }, '/settings');
  // The gesture also starts the fake microphone.
  await getButton(page, 'Dev panel').click();
});

test('zoom crops a photo, and leaves the frames of a clip for the renderer to crop', async ({
  page,
}) => {
  await page.evaluate(async () => {
    const { camera, render } = devServices;
    await camera.startCamera({ facing: 'rear', mode: 'video', isAudioEnabled: true });
    while (!render.preview.getStatus().hasFrame) await new Promise(requestAnimationFrame);
    await camera.capturePhoto('full.jpg');
    const recording = await camera.startRecording({ outputPath: 'clip.mp4', maxDurationMs: 1500 });
    await new Promise((resolve) => setTimeout(resolve, 1));
    camera.setZoom(2);
    await recording.finished;
    await camera.capturePhoto('zoomed.jpg');
    await camera.stopCamera();
  });
  const fullPhoto = await readStoredFile(page, 'full.jpg');
  const center = await sharp(fullPhoto)
    .extract({ left: 240, top: 320, width: 480, height: 640 })
    .png()
    .toBuffer();
  const clip = await readStoredFile(page, 'clip.mp4');

  const [lastFrame] = await extractClipFrames(page, clip, [1490]);
  const size = { width: 120, height: 160 };
  expect(await probeClip(clip)).toMatchObject({ durationMs: 1500, audioCodec: expect.any(String) });
  expect(
    await compareImageFiles(await readStoredFile(page, 'zoomed.jpg'), center, size),
  ).toBeLessThan(1);
  expect(await compareImageFiles(lastFrame, fullPhoto, size)).toBeLessThan(4);
});

test('files are copied, replaced and deleted, and a URI follows the content', async ({ page }) => {
  const result = await page.evaluate(async () => {
    const { files } = devServices;
    const readText = async (path: string) => (await fetch(await files.getFileUri(path))).text();
    await files.writeFile('a/b/first', new TextEncoder().encode('first'));
    await files.writeFile('a/second', new TextEncoder().encode('second'));
    await files.copyFile('a/b/first', 'c/copy');
    const copiedText = await readText('c/copy');
    await files.moveFile('a/second', 'c/copy');
    const entryNames = await files.listDirectory('a');
    await files.deletePath('a');
    await files.deletePath('a/missing');
    return [copiedText, await readText('c/copy'), entryNames, await files.listDirectory('a')];
  });
  expect(result).toEqual(['first', 'second', ['b'], []]);
  expect(await listStoredFiles(page)).toEqual(['c/copy']);
});

test('a write beyond the quota reports storage-full and changes nothing', async ({ page }) => {
  await page.evaluate(() => devServices.files.writeFile('existing', new Uint8Array([7])));
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(page.url()).origin,
    quotaSize: 10e6,
  });

  for (const path of ['existing', 'new']) {
    const errorCode = await page.evaluate(
      (filePath) =>
        devServices.files.writeFile(filePath, new Uint8Array(20e6)).catch((error) => error.code),
      path,
    );
    expect(errorCode).toBe('storage-full');
  }
  expect(await listStoredFiles(page)).toEqual(['existing']);
  expect([...(await readStoredFile(page, 'existing'))]).toEqual([7]);
});

test('a database that cannot be opened is named, and no file is deleted', async ({ page }) => {
  const paths = ['captures/id/source.jpg', 'temporary/id.mp4'];
  for (const path of paths) {
    await page.evaluate(
      (filePath) => devServices.files.writeFile(filePath, Uint8Array.of(1)),
      path,
    );
  }
  await executeSql(page, 'PRAGMA user_version = 1000');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Your gallery cannot be opened');
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual(paths);
});

test('a second tab names the lock, and opens once the first tab is closed', async ({
  page,
  context,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await expect(secondPage.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await getButton(secondPage, 'Retry').click();
  await expect(secondPage.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
