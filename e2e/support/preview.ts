import type { Locator, Page } from '@playwright/test';

import { decodeDataUrl } from '../../tests/support/images';

const PREVIEW_ONLY_STYLE = `
  body * { visibility: hidden !important; transition: none !important; }
  [data-testid="camera-preview"], [data-testid="camera-preview"] * { visibility: visible !important; }
`;

/** Returns the preview as a PNG file, without the controls over it. */
export function capturePreview(page: Page): Promise<Buffer> {
  return page.getByTestId('camera-preview').screenshot({ style: PREVIEW_ONLY_STYLE });
}

/** Returns the canvas inside each element of `views` as a PNG file, all from the same instant. */
export async function readCanvases(views: Locator): Promise<Buffer[]> {
  const dataUrls = await views
    .locator('canvas')
    .evaluateAll((canvases: HTMLCanvasElement[]) => canvases.map((canvas) => canvas.toDataURL()));
  return dataUrls.map(decodeDataUrl);
}
