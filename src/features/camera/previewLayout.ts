import type { Size } from '@/domain/geometry';

export interface PreviewLayout extends Size {
  /** The distance from the top of the viewport to the top of the scaled preview. */
  top: number;
}

/** The larger part of the free height goes below the preview, where the controls are. */
const FREE_HEIGHT_FRACTION_ABOVE = 0.25;

/** Distances from the edges of the viewport. */
interface ControlInsets {
  statusBar: number;
  topBar: number;
  shutter: number;
}

/**
 * Fits `aspectRatio` into the viewport, clear of the top bar if possible. A scaled preview has a neon
 * edge, so it starts at the top bar's centre line if that edge would cross the shutter.
 */
export function computePreviewLayout(
  viewportSize: Size,
  aspectRatio: number,
  scale: number,
  insets: ControlInsets,
): PreviewLayout {
  const width = Math.min(viewportSize.width, viewportSize.height * aspectRatio);
  const height = width / aspectRatio;
  const freeHeight = Math.max(0, viewportSize.height - height * scale);
  const preferredTop = Math.max(insets.topBar, freeHeight * FREE_HEIGHT_FRACTION_ABOVE);
  const topBarCenter = (insets.statusBar + insets.topBar) / 2;
  const crossesShutter = scale < 1 && preferredTop > freeHeight - insets.shutter;
  return { width, height, top: Math.min(crossesShutter ? topBarCenter : preferredTop, freeHeight) };
}
