import { AppError } from '@/domain/errors';
import { computeCropRect, type Size } from '@/domain/geometry';
import { zoomCropRect } from '@/domain/zoom';
import { scaleCropRect } from '@/rendering/graphics/pictureSpace';

import { createCanvasContext } from '../createCanvasContext';

/** The source is encoded a second time on export. */
const JPEG_QUALITY = 0.97;

/** Returns, in pixels, the region of `sourceSize` that a stream with `aspectRatio` shows. */
function computeZoomedRegion(sourceSize: Size, aspectRatio: number, zoomFactor: number) {
  const cropRect = zoomCropRect(computeCropRect(sourceSize, aspectRatio), zoomFactor);
  return scaleCropRect(cropRect, sourceSize);
}

/**
 * Encodes the part of `still` that `video` shows at `zoomFactor`, at full pixel density and without
 * metadata. Without a still, the current frame of `video` is the photo.
 */
export async function encodePhoto(
  video: HTMLVideoElement,
  still: ImageBitmap | null,
  zoomFactor: number,
): Promise<{ bytes: Uint8Array<ArrayBuffer>; size: Size }> {
  const frameSize = { width: video.videoWidth, height: video.videoHeight };
  if (frameSize.width === 0) throw new AppError('camera-failed', 'The camera has sent no frame');

  const aspectRatio = frameSize.width / frameSize.height;
  const { x, y, width, height } = computeZoomedRegion(still ?? frameSize, aspectRatio, zoomFactor);
  const context = createCanvasContext({ width, height });
  const size = { width: context.canvas.width, height: context.canvas.height };
  context.drawImage(still ?? video, x, y, width, height, 0, 0, size.width, size.height);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), size };
}
