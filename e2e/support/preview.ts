import type { Page } from '@playwright/test';

const PREVIEW_ONLY_STYLE = `
  body * { visibility: hidden !important; transition: none !important; }
  [data-testid="camera-preview"], [data-testid="camera-preview"] * { visibility: visible !important; }
`;

/** Returns the preview as a PNG file, without the controls over it. */
export function capturePreview(page: Page): Promise<Buffer> {
  return page.getByTestId('camera-preview').screenshot({ style: PREVIEW_ONLY_STYLE });
}
