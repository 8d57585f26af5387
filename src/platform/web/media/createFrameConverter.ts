import { computeCroppedSize, roundDownToEven, type CropRect, type Size } from '@/domain/geometry';
import type { Rect } from '@/rendering/graphics/pictureSpace';
import type { FrameHandle } from '@/services/RenderService';

import { copyRgbaPixels } from './copyRgbaPixels';
import { createCanvasContext } from '../createCanvasContext';

/** `width` and `height` are upright. */
export interface DecodedFrame extends Size {
  /** The pixels as they are stored. The converter closes it. */
  videoFrame: VideoFrame;
  isStoredUpright: boolean;
  drawUpright(context: OffscreenCanvasRenderingContext2D, x: number, y: number): void;
}

/** `rect` is in pixels. The result is valid until the next call. */
export type ConvertFrame = (frame: DecodedFrame, rect: Rect) => Promise<FrameHandle>;

/** Aligned to chroma samples, and as large as the exported video, so nothing is resampled. */
export function computePixelRect(frameSize: Size, cropRect: CropRect): Rect {
  return {
    x: 2 * Math.floor((frameSize.width * cropRect.x) / 2),
    y: 2 * Math.floor((frameSize.height * cropRect.y) / 2),
    ...roundDownToEven(computeCroppedSize(frameSize, cropRect)),
  };
}

/** Safari ignores the `format` option, which shows in the size that it asks for. */
export function canCopyPixels({
  videoFrame,
  isStoredUpright,
  width,
  height,
}: DecodedFrame): boolean {
  const isRgbaSize = videoFrame.allocationSize({ format: 'RGBA' }) === width * height * 4;
  return isStoredUpright && videoFrame.visibleRect?.width === width && isRgbaSize;
}

/**
 * Crops frames and converts them to sRGB. WebGL would accept them as they are, but it clips HDR
 * instead of tone-mapping it, blends the decoder's padding into the last row, and without a GPU
 * takes ten times as long.
 */
export function createFrameConverter(): ConvertFrame {
  let imageData: ImageData | undefined;
  let context: OffscreenCanvasRenderingContext2D | undefined;

  return async (frame, rect) => {
    const { width, height } = rect;
    const hasSize = (target: Size) => target.width === width && target.height === height;
    try {
      if (canCopyPixels(frame)) {
        if (!imageData || !hasSize(imageData)) imageData = new ImageData(width, height);
        await copyRgbaPixels(frame.videoFrame, rect, imageData.data);
        return { width, height, payload: imageData };
      }
      // About three times slower than the copy.
      if (!context || !hasSize(context.canvas)) context = createCanvasContext(rect);
      frame.drawUpright(context, -rect.x, -rect.y);
      return { width, height, payload: context.canvas };
    } finally {
      frame.videoFrame.close();
    }
  };
}
