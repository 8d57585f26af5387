import type { SkImage } from '@shopify/react-native-skia';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import type { CanvasKit, Image, MallocObj } from 'canvaskit-wasm';

import { AppError } from '@/domain/errors';

import { createImageInfo } from './createImageInfo';

/** Waits for the GPU. The result is a view of CanvasKit's heap, valid until the next Skia call. */
export type ReadPixels = (image: SkImage) => ImageData;

/** Reuses one buffer, because allocating 8 MB for a frame takes longer than filling it. */
export function createPixelReader(canvasKit: CanvasKit): ReadPixels {
  let buffer: MallocObj | undefined;

  return (image) => {
    const [width, height] = [image.width(), image.height()];
    const byteCount = 4 * width * height;
    if (!buffer || buffer.length < byteCount) {
      if (buffer) canvasKit.Free(buffer);
      buffer = canvasKit.Malloc(Uint8Array, byteCount);
    }
    const imageInfo = createImageInfo(canvasKit, { width, height });
    const pixels = JsiSkImage.fromValue<Image>(image).readPixels(0, 0, imageInfo, buffer);
    if (!pixels) throw new AppError('graphics-unavailable', `Reading ${width}x${height} failed`);
    const heap = pixels.buffer as ArrayBuffer;
    return new ImageData(new Uint8ClampedArray(heap, pixels.byteOffset, byteCount), width);
  };
}
