import { computeCropRect, type Size } from '@/domain/geometry';

export interface ZoomSample {
  /** Recorded time at which `zoomFactor` was set. */
  timeMs: number;
  zoomFactor: number;
}

export interface PixelRegion extends Size {
  x: number;
  y: number;
}

/** Zoom is digital, so that every camera has it. */
export const MAX_ZOOM_FACTOR = 4;

/** Returns the centred region of `sourceSize` that a stream with `aspectRatio` shows. */
export function computeZoomedRegion(
  sourceSize: Size,
  aspectRatio: number,
  zoomFactor: number,
): PixelRegion {
  const cropRect = computeCropRect(sourceSize, aspectRatio);
  const width = (sourceSize.width * cropRect.width) / zoomFactor;
  const height = (sourceSize.height * cropRect.height) / zoomFactor;
  return { x: (sourceSize.width - width) / 2, y: (sourceSize.height - height) / 2, width, height };
}
