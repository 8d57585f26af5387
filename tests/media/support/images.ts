import sharp from 'sharp';

import type { Size } from '@/domain/geometry';

export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** Decodes with libvips, independently of Chromium, to upright 8-bit sRGB over black. */
export async function decodeImage(path: string): Promise<RgbImage> {
  const pipeline = sharp(path).autoOrient().flatten().toColourspace('srgb').raw();
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Returns the mean absolute difference in levels of 255. */
export function computeMeanDifference(first: RgbImage, second: RgbImage): number {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(
      `sizes differ: ${first.width}x${first.height} and ${second.width}x${second.height}`,
    );
  }
  const sum = first.pixels.reduce(
    (total, value, index) => total + Math.abs(value - second.pixels[index]),
    0,
  );
  return sum / first.pixels.length;
}

export function getPixel({ width, pixels }: RgbImage, x: number, y: number): number[] {
  const index = (y * width + x) * 3;
  return [...pixels.subarray(index, index + 3)];
}

/** Returns the largest difference of any channel. */
export function computeColorError(color: number[], expectedColor: number[]): number {
  return Math.max(...color.map((value, index) => Math.abs(value - expectedColor[index])));
}
