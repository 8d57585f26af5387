import type { CanvasKit, ImageInfo } from 'canvaskit-wasm';

import type { Size } from '@/domain/geometry';

/** The pixel format of every surface. */
export function createImageInfo(canvasKit: CanvasKit, { width, height }: Size): ImageInfo {
  return {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
}
