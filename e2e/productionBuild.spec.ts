import { globSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { extractClipFrames, probeClip } from './support/clips';
import { exportWebBuild } from './support/exportWebBuild';
import { expect, test } from './support/fixtures';
import {
  enterCamera,
  getButton,
  recordClip,
  returnToCamera,
  selectOption,
  takePhoto,
  trimClip,
} from './support/steps';
import { measureWatermarkOpacity, MIN_WATERMARK_OPACITY } from './support/watermark';
import { FAKE_STATE_STORAGE_KEY } from '../dev/fakes/fakeState';
import { serveDirectory } from '../scripts/browser/serveDirectory';

const BUILD_TIMEOUT_MS = 600_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|tests|scripts|benchmarks)\//;

let productionDirectory: string;
let devDirectory: string;

// One worker runs this file, so that the build runs once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  devDirectory = process.env.DEV_BUILD_DIRECTORY ?? (await exportWebBuild('dev'));
  productionDirectory = await exportWebBuild('production');
});

function readFiles(directory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: directory }).map((path) =>
    readFileSync(join(directory, path), 'utf8'),
  );
}

/** The source maps list every bundled module. */
function findFakes(buildDirectory: string) {
  return {
    sourcePaths: readFiles(buildDirectory, '**/*.js.map')
      .flatMap((indexMap): { map: { sources: string[] } }[] => JSON.parse(indexMap).sections)
      .flatMap((section) => section.map.sources)
      .filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path)),
    hasFakeState: readFiles(buildDirectory, '**/*.js').some((script) =>
      script.includes(FAKE_STATE_STORAGE_KEY),
    ),
    hasFakeScene: globSync('**/fakes/**/*.jpg', { cwd: buildDirectory }).length > 0,
  };
}

test('the fakes are in the dev build and not in the production build', () => {
  expect(findFakes(devDirectory)).toEqual({
    sourcePaths: expect.arrayContaining(['/dev/fakes/createFakePurchaseService.ts']),
    hasFakeState: true,
    hasFakeScene: true,
  });
  expect(findFakes(productionDirectory)).toEqual({
    sourcePaths: [],
    hasFakeState: false,
    hasFakeScene: false,
  });
});

async function downloadCapture(page: Page, expectedExtension: string): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save').click(),
  ]);
  expect(extname(download.suggestedFilename())).toBe(expectedExtension);
  return readFileSync(await download.path());
}

test('the production build captures and downloads from a static server, and has no store', async ({
  page,
  context,
}) => {
  await using server = await serveDirectory(productionDirectory);
  await context.grantPermissions(['camera', 'microphone']);
  const failedUrls: string[] = [];
  context.on('response', (response) => response.status() >= 400 && failedUrls.push(response.url()));
  await page.goto(server.url);
  await enterCamera(page);
  const expectedSize = { width: 608, height: 1080 };

  await takePhoto(page);
  const photo = await downloadCapture(page, '.jpg');
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', ...expectedSize });
  await returnToCamera(page);

  await recordClip(page, 1);
  await trimClip(page, 1000);
  await selectOption(page, '2x');
  const clip = await downloadCapture(page, '.mp4');
  expect(await probeClip(clip)).toMatchObject({
    ...expectedSize,
    frameCount: 15,
    audioCodec: 'aac',
  });
  for (const file of [photo, ...(await extractClipFrames(page, clip, [0]))]) {
    expect(await measureWatermarkOpacity(file)).toBeGreaterThan(MIN_WATERMARK_OPACITY);
  }

  await getButton(page, 'Back').click();
  await getButton(page, 'Pro').click();
  await expect(page.getByText('Store unavailable, try again')).toBeVisible();
  expect(failedUrls).toEqual([]);
});
