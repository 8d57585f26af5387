import sharp from 'sharp';

import type { RgbImage } from '../../../e2e/support/images';

export { computeMeanDifference, type RgbImage } from '../../../e2e/support/images';

/** Decodes with libvips, independently of Chromium, to upright 8-bit sRGB over black. */
export async function decodeImage(path: string): Promise<RgbImage> {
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
