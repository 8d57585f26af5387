import type { CropRect } from './geometry';

export interface ZoomSample {
  /** Source time at which `zoomFactor` was set. */
  timeMs: number;
  zoomFactor: number;
}

/** Each of `samples`, which are sorted by time, holds until the next, as it did in the preview. */
export function getZoomFactor(samples: readonly ZoomSample[], timeMs: number): number {
  return samples.findLast((sample) => sample.timeMs <= timeMs)?.zoomFactor ?? 1;
}

/** Shrinks `cropRect` around its centre. */
export function zoomCropRect(cropRect: CropRect, zoomFactor: number): CropRect {
  'worklet';
  const width = cropRect.width / zoomFactor;
  const height = cropRect.height / zoomFactor;
  return {
    x: cropRect.x + (cropRect.width - width) / 2,
    y: cropRect.y + (cropRect.height - height) / 2,
    width,
    height,
  };
}
