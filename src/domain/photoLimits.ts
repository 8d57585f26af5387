import { AppError } from './errors';
import type { Size } from './geometry';

export const MAX_PHOTO_MEGAPIXELS = 250;
export const MAX_PHOTO_MEGABYTES = 200;

/** A longer side is scaled down during decoding. A 50 MP still, 8160x6120, stays whole. */
export const MAX_PHOTO_DIMENSION_PX = 8192;

/** Call before reading the file. */
export function assertPhotoFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_PHOTO_MEGABYTES * 1e6) return;
  throw new AppError(
    'media-too-large',
    `file size (${sizeBytes} bytes) exceeds the limit of ${MAX_PHOTO_MEGABYTES} MB`,
  );
}

/** Call with the size in the file's header, before decoding. */
export function assertPhotoDimensions({ width, height }: Size): void {
  if (width * height <= MAX_PHOTO_MEGAPIXELS * 1e6) return;
  throw new AppError(
    'media-too-large',
    `image size (${width}x${height}) exceeds the limit of ${MAX_PHOTO_MEGAPIXELS} MP`,
  );
}
