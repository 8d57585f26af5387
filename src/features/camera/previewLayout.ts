import type { Size } from '@/domain/geometry';

export interface PreviewLayout extends Size {
  /** The distance from the top of the viewport to the top of the scaled preview. */
  top: number;
}

/** The larger part of the free height goes below the preview, where the controls are. */
const FREE_HEIGHT_FRACTION_ABOVE = 0.25;

/** Fits `aspectRatio` into the viewport. After scaling, the preview clears the top bar if it can. */
export function computePreviewLayout(
  viewportSize: Size,
  aspectRatio: number,
  scale: number,
  topBarHeight: number,
): PreviewLayout {
  const width = Math.min(viewportSize.width, viewportSize.height * aspectRatio);
  const height = width / aspectRatio;
  const freeHeight = Math.max(0, viewportSize.height - height * scale);
  const preferredTop = Math.max(topBarHeight, freeHeight * FREE_HEIGHT_FRACTION_ABOVE);
  return { width, height, top: Math.min(preferredTop, freeHeight) };
}
