import sharp from 'sharp';

import type { CropRect, Size } from '@/domain/geometry';

/** Tightly packed RGB. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** Decodes a JPEG or PNG file, scaled to `size` if that is given. */
export async function decodeImage(bytes: Uint8Array, size?: Size): Promise<RgbImage> {
  const { data, info } = await sharp(bytes)
    .resize({ width: size?.width, height: size?.height, fit: 'fill' })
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
