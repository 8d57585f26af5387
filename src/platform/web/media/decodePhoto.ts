import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

import { limitSize, type Size } from '@/domain/geometry';
import {
  assertPhotoDimensions,
  assertPhotoFileSize,
  MAX_PHOTO_DIMENSION_PX,
} from '@/domain/photoLimits';
import type { DecodedPhoto } from '@/services/MediaService';

import { runDecoder } from './mediaErrors';
import { createCanvasContext } from '../createCanvasContext';
import { resolveBlob } from '../objectUrls';

const HEADER_LENGTH_BYTES = 1 << 20;

/** `createImageBitmap` holds the whole image in memory before it scales it. */
const MAX_BITMAP_PIXEL_COUNT = MAX_PHOTO_DIMENSION_PX ** 2;

/** A photo within the import limits, of which only the header has been parsed. */
interface PhotoFile {
  blob: Blob;
  uprightSize: Size;
  isJpeg: boolean;
}

export async function readImageHeader(
  blob: Blob,
): Promise<(Size & { type: ImageType }) | undefined> {
  const headerBytes = await blob.slice(0, HEADER_LENGTH_BYTES).arrayBuffer();
  return imageDimensionsFromData(new Uint8Array(headerBytes));
}

/** `load` needs only the header, whereas `decode()` would decode at full size. */
function loadImageElement(blob: Blob): Promise<HTMLImageElement> {
  const uri = URL.createObjectURL(blob);
  return new Promise<HTMLImageElement>((resolve, reject) => {
    const element = new Image();
    element.onload = () => resolve(element);
    element.onerror = () => reject(new Error('no image decoder accepts its header'));
    element.src = uri;
  }).finally(() => URL.revokeObjectURL(uri));
}

export function openPhotoFile(uri: string): Promise<PhotoFile> {
  return runDecoder(async () => {
    // A slice has no MIME type, which the browser derived from the file's name.
    const blob = (await resolveBlob(uri)).slice();
    assertPhotoFileSize(blob.size);
    // The browser reports an image far above the limit as damaged, so the header is checked first.
    const header = await readImageHeader(blob);
    if (header) assertPhotoDimensions(header);
    const element = await loadImageElement(blob);
    const uprightSize = { width: element.naturalWidth, height: element.naturalHeight };
    assertPhotoDimensions(uprightSize);
    return { blob, uprightSize, isJpeg: header?.type === 'jpeg' };
  });
}

/** Closes `source`. */
function drawOverBlack(source: ImageBitmap | VideoFrame, size: Size): ImageBitmap {
  const context = createCanvasContext(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  source.close();
  return context.canvas.transferToImageBitmap();
}

/** JPEG decodes at any multiple of 1/8 of its size, without ever holding the whole image. */
async function decodeScaledJpeg(
  { blob, uprightSize }: PhotoFile,
  size: Size,
): Promise<ImageBitmap> {
  const scale = Math.ceil((8 * size.width) / uprightSize.width) / 8;
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: await blob.arrayBuffer(),
    desiredWidth: Math.ceil(uprightSize.width * scale),
    desiredHeight: Math.ceil(uprightSize.height * scale),
  });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return drawOverBlack(image, size);
}

async function decodeBitmap(file: PhotoFile, size: Size): Promise<ImageBitmap> {
  const { blob, uprightSize, isJpeg } = file;
  const isVeryLarge = uprightSize.width * uprightSize.height > MAX_BITMAP_PIXEL_COUNT;
  if (isJpeg && isVeryLarge && 'ImageDecoder' in globalThis) return decodeScaledJpeg(file, size);
  const bitmap = await createImageBitmap(blob, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'high',
  });
  return isJpeg ? bitmap : drawOverBlack(bitmap, size);
}

export async function decodePhoto(uri: string, maxDimensionPx: number): Promise<DecodedPhoto> {
  const file = await openPhotoFile(uri);
  const size = limitSize(file.uprightSize, { width: maxDimensionPx, height: maxDimensionPx });
  const bitmap = await runDecoder(() => decodeBitmap(file, size));
  return { ...size, payload: bitmap, release: () => bitmap.close() };
}
