import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { enterCamera, getButton, takePhoto } from './support/steps';

declare global {
  var lossExtensions: Set<WEBGL_lose_context>;
}

/** Runs in the page. A context returns the same extension object on every request. */
function recordWebGlContexts(): void {
  globalThis.lossExtensions = new Set();
  for (const { prototype } of [HTMLCanvasElement, OffscreenCanvas]) {
    prototype.getContext = new Proxy(prototype.getContext, {
      apply(getContext, canvas, contextArguments) {
        const context = Reflect.apply(getContext, canvas, contextArguments);
        const extension = context?.getExtension?.('WEBGL_lose_context');
        if (extension) lossExtensions.add(extension);
        return context;
      },
    });
  }
}

/** Returns the mean level of the view's canvas. */
function measureBrightness(view: Locator): Promise<number> {
  return view.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
    const context = new OffscreenCanvas(32, 32).getContext('2d')!;
    context.drawImage(canvas, 0, 0, 32, 32);
    const levels = context.getImageData(0, 0, 32, 32).data.filter((_, index) => index % 4 < 3);
    return levels.reduce((sum, level) => sum + level, 0) / levels.length;
  });
}

async function expectPicture(view: Locator): Promise<void> {
  await expect.poll(() => measureBrightness(view)).toBeGreaterThan(20);
}

async function loseContext(page: Page): Promise<void> {
  await page.evaluate(() => lossExtensions.forEach((extension) => extension.loseContext()));
  await expect(getButton(page, 'Retry')).toBeVisible();
}

async function restoreContext(page: Page): Promise<void> {
  await page.evaluate(() => lossExtensions.forEach((extension) => extension.restoreContext()));
}

test('all views share one WebGL context, and rendering resumes after it is lost', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(recordWebGlContexts);
  await openApp({ framesPerSecond: 2 });
  await enterCamera(page);
  for (let openCount = 0; openCount < 20; openCount++) {
    await getButton(page, 'All looks').click();
    await getButton(page, 'Close').click();
    await expect(getButton(page, 'Close')).toBeHidden();
  }
  expect(await page.evaluate(() => lossExtensions.size)).toBe(1);

  const preview = page.getByTestId('camera-preview');
  await loseContext(page);
  await preview.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
    canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(null);
  });
  expect(await measureBrightness(preview)).toBe(0);
  await restoreContext(page);
  await expectPicture(preview);

  const picture = page.getByTestId('review-picture');
  await takePhoto(page);
  await expectPicture(picture);
  await loseContext(page);
  await restoreContext(page);
  await getButton(page, 'Retry').click();
  await expectPicture(picture);
});
