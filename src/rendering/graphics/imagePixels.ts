'worklet';

import type { ImageInfo, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

import type { SkiaApi } from './graphicsContext';
import { ALPHA_PREMULTIPLIED, COLOR_RGBA_8888 } from './skiaConstants';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

function createImageInfo({ width, height }: Size): ImageInfo {
  // Surfaces are premultiplied, so this alpha type transfers all four channels unchanged.
  return { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_PREMULTIPLIED };
}

/** Returns tightly packed RGBA. The call waits for the GPU. */
export function readImagePixels(image: SkImage): Uint8Array<ArrayBuffer> {
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, createImageInfo(size));
  if (!pixels) throw new Error(`Reading an image of ${size.width}x${size.height} failed`);
  return pixels as Uint8Array<ArrayBuffer>;
}

/** `pixels` is tightly packed RGBA that fills its buffer. The caller disposes the result. */
export function createImageFromPixels(skia: SkiaApi, pixels: Uint8Array, size: Size): SkImage {
  const data = skia.Data.fromBytes(pixels);
  const image = skia.Image.MakeImage(createImageInfo(size), data, size.width * 4);
  data.dispose();
  if (!image) throw new Error(`Creating an image of ${size.width}x${size.height} failed`);
  return image;
}
