import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { exportWebBuild } from './support/exportWebBuild';
import { expect, test } from './support/fixtures';
import { enterCamera, getButton, takePhoto } from './support/steps';
import { FAKE_STATE_STORAGE_KEY } from '../dev/fakes/fakeState';
import { serveDirectory } from '../scripts/browser/serveDirectory';

const BUILD_TIMEOUT_MS = 600_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|tests|scripts|benchmarks)\//;

let productionDirectory: string;
let devDirectory: string;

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

test('the production build runs from a static server, saves by download and has no store', async ({
  page,
  context,
}) => {
  await using server = await serveDirectory(productionDirectory);
  await context.grantPermissions(['camera', 'microphone']);
  const failedUrls: string[] = [];
  context.on('response', (response) => response.status() >= 400 && failedUrls.push(response.url()));

  await page.goto(server.url);
  await enterCamera(page);
  await takePhoto(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.jpg$/);
  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 499,
    height: 1080,
  });

  await page.goto(`${server.url}/paywall`);
  await expect(page.getByText('Store unavailable, try again')).toBeVisible();
  expect(failedUrls).toEqual([]);
});
