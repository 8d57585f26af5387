import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { computeMeanDifference, decodeImage } from '../../tests/support/images';
import { probeClip } from '../support/clips';
import { getFakeState, PRO_PRESET } from '../support/fakes';
import { readCaptureSource } from '../support/files';
import { expect, test } from '../support/fixtures';
import { readCanvases } from '../support/preview';
import { enterCamera, getButton, selectOption, setIntensityToZero } from '../support/steps';
import { swipeFrom } from '../support/touch';

const CAP_TOLERANCE_MS = 100;

/** Returns the least mean difference between a tile and any horizontal band of the preview. */
async function compareTileWithPreview(tileFile: Buffer, previewFile: Buffer): Promise<number> {
  const tile = await decodeImage(tileFile);
  const preview = await decodeImage(previewFile);
  const height = Math.round((preview.height * tile.width) / preview.width);
  const { pixels } = await decodeImage(previewFile, { width: tile.width, height });
  const differences = Array.from({ length: height - tile.height + 1 }, (_, rowIndex) =>
    computeMeanDifference(tile, { ...tile, pixels: pixels.subarray(rowIndex * tile.width * 3) }),
  );
  return Math.min(...differences);
}

/** Holds the shutter for `holdMs`, and returns the duration of the clip that ends meanwhile. */
async function holdShutter(page: Page, holdMs: number): Promise<number> {
  await enterCamera(page);
  await setIntensityToZero(page);
  await selectOption(page, 'Video');
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await getButton(page, 'Start recording').hover();
  await page.mouse.down();
  // Review must open before the release.
  await Promise.all([getButton(page, 'Pause').press('Enter'), setTimeout(holdMs)]);
  await page.mouse.up();
  return (await probeClip(await readCaptureSource(page))).durationMs;
}

test('acceptance 1: a denied camera shows the settings button and no preview', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ cameraSource: 'device' });
  await expect(getButton(page, 'Allow access')).toBeVisible();
  // The browser answers the coming request with a denial.
  await context.grantPermissions([]);
  await getButton(page, 'Allow access').click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);

  await test.step('the preview starts once access is allowed', async () => {
    await getButton(page, 'Open settings').click();
    await context.grantPermissions(['camera', 'microphone']);
    await getButton(page, 'Check again').click();
    await expect(getButton(page, 'Take photo')).toBeEnabled();
    await expect(page.getByTestId('camera-preview')).toBeVisible();
  });
});

test('acceptance 2: a swipe opens 24 looks, and a locked one applies with no paywall', async ({
  page,
  openApp,
}) => {
  await openApp();
  await enterCamera(page);
  const strip = page.getByTestId('look-strip');
  await swipeFrom(strip, [0, -120]);

  const tiles = page.getByRole('dialog').getByRole('radio');
  await expect(tiles).toHaveCount(24);
  await expect(tiles.getByTestId('lock-badge')).toHaveCount(21);
  const columnOffsets = await tiles.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().left),
  );
  expect(new Set(columnOffsets).size).toBe(4);
  await expect
    .poll(async () => new Set((await readCanvases(tiles)).map((file) => file.toString('hex'))).size)
    .toBe(24);

  await page.getByRole('dialog').getByRole('radio', { name: 'Oil Slick, locked' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(strip.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Oil Slick/);
  await expect(async () => {
    const [preview, ...stripTiles] = await readCanvases(
      page.getByTestId('camera-preview').or(strip),
    );
    // The three free looks, then the selected one.
    const differences = await Promise.all(
      stripTiles.slice(0, 4).map((tile) => compareTileWithPreview(tile, preview)),
    );
    expect(differences[3]).toBeLessThan(Math.min(...differences.slice(0, 3)) / 2);
  }).toPass();
  await expect(page).toHaveURL('/');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('acceptance 4: a 12 s hold on the free tier stops at 8 s', async ({ page, openApp }) => {
  await openApp();
  expect(Math.abs((await holdShutter(page, 12_000)) - 8000)).toBeLessThanOrEqual(CAP_TOLERANCE_MS);
});

test('acceptance 5: a 20 s hold on the paid tier stops at 15 s', async ({ page, openApp }) => {
  await openApp(PRO_PRESET);
  expect(Math.abs((await holdShutter(page, 20_000)) - 15_000)).toBeLessThanOrEqual(
    CAP_TOLERANCE_MS,
  );
});

test('acceptance 9: pink studio light frames the preview, and brightness is restored', async ({
  page,
  openApp,
}) => {
  const getBrightness = async () => (await getFakeState(page)).brightnessLevel;
  const lightSwitch = page.getByRole('switch', { name: 'Studio light' });
  const preview = page.getByTestId('camera-preview');
  const viewport = page.viewportSize()!;
  async function measurePreviewAreaFraction() {
    const { width, height } = (await preview.boundingBox())!;
    return (width * height) / (viewport.width * viewport.height);
  }
  await openApp({ brightnessLevel: 0.42 });
  await enterCamera(page);

  await lightSwitch.click();
  await selectOption(page, 'Pink');
  await selectOption(page, 'High');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(getBrightness).toBe(1);
  await expect.poll(measurePreviewAreaFraction).toBeCloseTo(0.45, 2);

  const { x, y, width, height } = (await preview.boundingBox())!;
  const { pixels } = await decodeImage(await page.screenshot());
  const framePoints = {
    left: [x - 8, y + height / 2],
    right: [x + width + 8, y + height / 2],
    top: [viewport.width / 2, 2],
    bottom: [viewport.width / 2, viewport.height - 2],
  };
  for (const [side, [pointX, pointY]] of Object.entries(framePoints)) {
    const offset = (Math.round(pointY) * viewport.width + Math.round(pointX)) * 3;
    const [red, green, blue] = pixels.subarray(offset, offset + 3);
    const isPink = red > 240 && red > blue + 20 && blue > green + 40;
    expect(isPink, `${side} of the frame is pink: rgb(${red}, ${green}, ${blue})`).toBe(true);
  }

  await lightSwitch.click();
  await expect.poll(getBrightness).toBe(0.42);
  await expect.poll(measurePreviewAreaFraction).toBeCloseTo(1, 2);
});
