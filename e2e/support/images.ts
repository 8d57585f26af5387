import sharp from 'sharp';

import type { CropRect, Size } from '@/domain/geometry';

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

export function cropImage(image: RgbImage, region: CropRect): RgbImage {
  const left = Math.floor(region.x * image.width);
  const top = Math.floor(region.y * image.height);
  const width = Math.round(region.width * image.width);
  const height = Math.round(region.height * image.height);
  const rows = Array.from({ length: height }, (_, rowIndex) => {
    const start = ((top + rowIndex) * image.width + left) * 3;
    return image.pixels.subarray(start, start + width * 3);
  });
  return { width, height, pixels: Buffer.concat(rows) };
}

/** Returns the mean absolute difference per channel, in levels of 255. */
export function computeMeanDifference(first: RgbImage, second: RgbImage): number {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(
      `Sizes differ: ${first.width}x${first.height} and ${second.width}x${second.height}`,
    );
  }
  const sum = first.pixels.reduce(
    (total, level, index) => total + Math.abs(level - second.pixels[index]),
    0,
  );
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

function computeMeanLevel({ pixels }: RgbImage): number {
  return pixels.reduce((sum, level) => sum + level, 0) / pixels.length;
}

/**
 * Returns how many levels brighter the watermark's square is than the square above it. On the fake
 * camera's scene that is above 15 with a watermark and below 5 without.
 */
export function measureWatermarkContrast(image: RgbImage): number {
  const aspectRatio = image.width / image.height;
  const square = { x: 0.93, y: 1 - 0.07 * aspectRatio, width: 0.04, height: 0.04 * aspectRatio };
  const squareAbove = { ...square, y: square.y - 1.25 * square.height };
  return (
    computeMeanLevel(cropImage(image, square)) - computeMeanLevel(cropImage(image, squareAbove))
  );
}
