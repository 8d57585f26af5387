import sharp from 'sharp';

import type { Size } from '@/domain/geometry';

/** Tightly packed RGB. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** Decodes a JPEG or PNG file, scaled to `size` if that is given. */
export async function decodeImage(bytes: Uint8Array, size?: Size): Promise<RgbImage> {
  const { data, info } = await sharp(bytes)
    // The GPU's filter. The default, Lanczos, sharpens edges.
    .resize({ width: size?.width, height: size?.height, fit: 'fill', kernel: 'linear' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Returns the mean absolute difference per channel, in levels of 255. */
export function computeMeanDifference(first: RgbImage, second: RgbImage): number {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(
      `Sizes differ: ${first.width}x${first.height} and ${second.width}x${second.height}`,
    );
  }
  let sum = 0;
  for (let index = 0; index < first.pixels.length; index++) {
    sum += Math.abs(first.pixels[index] - second.pixels[index]);
  }
  return sum / first.pixels.length;
}

export function selectPixels(image: RgbImage, pixelIndices: number[]): RgbImage {
  const pixels = pixelIndices.map((index) => image.pixels.subarray(index * 3, index * 3 + 3));
  return { width: pixels.length, height: 1, pixels: Buffer.concat(pixels) };
}

/** Returns the mean of the three channels of each pixel. */
export function computeGreyLevels({ pixels }: RgbImage): number[] {
  return Array.from(
    { length: pixels.length / 3 },
    (_, index) => (pixels[index * 3] + pixels[index * 3 + 1] + pixels[index * 3 + 2]) / 3,
  );
}

/** Returns the mean difference of two JPEG or PNG files, after scaling both to `size`. */
export async function compareImageFiles(
  first: Uint8Array,
  second: Uint8Array,
  size: Size = { width: 96, height: 96 },
): Promise<number> {
  return computeMeanDifference(await decodeImage(first, size), await decodeImage(second, size));
}

/** A source file is stored unmirrored, and the front camera's output is mirrored. */
export function mirrorImageFile(file: Uint8Array): Promise<Buffer> {
  return sharp(file).flop().png().toBuffer();
}

export function decodeDataUrl(dataUrl: string): Buffer {
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Decodes with libvips, independently of Chromium, to upright 8-bit sRGB over black. */
export async function readImageFile(path: string): Promise<RgbImage> {
  const pipeline = sharp(path).autoOrient().flatten().toColourspace('srgb').raw();
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

export function getPixel({ width, pixels }: RgbImage, x: number, y: number): number[] {
  const index = (y * width + x) * 3;
  return [...pixels.subarray(index, index + 3)];
}

/** Returns the largest difference of any channel. */
export function computeColorError(color: number[], expectedColor: number[]): number {
  return Math.max(...color.map((value, index) => Math.abs(value - expectedColor[index])));
}
