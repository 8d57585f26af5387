import type { Locator, Page } from '@playwright/test';

import { decodeDataUrl } from '../../tests/support/images';

const PREVIEW_ONLY_STYLE = `
  body * { visibility: hidden !important; transition: none !important; }
  [data-testid="camera-preview"], [data-testid="camera-preview"] * { visibility: visible !important; }
`;

/** The first frame may have been under way before the latest change, so this waits for two. */
function waitForPreviewFrames(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const frameTimesMs = new Set<number>();
    while (frameTimesMs.size <= 2) {
      frameTimesMs.add((await devServices.render.preview.getSnapshot()).timeMs);
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Returns the preview with the current settings as a PNG file, without the controls over it. */
export async function capturePreview(page: Page): Promise<Buffer> {
  await waitForPreviewFrames(page);
  return page.getByTestId('camera-preview').screenshot({ style: PREVIEW_ONLY_STYLE });
}

/** Returns the canvas inside each element of `views` as a PNG file, all from the same instant. */
export async function readCanvases(views: Locator): Promise<Buffer[]> {
  const dataUrls = await views
    .locator('canvas')
    .evaluateAll((canvases: HTMLCanvasElement[]) => canvases.map((canvas) => canvas.toDataURL()));
  return dataUrls.map(decodeDataUrl);
}
