'worklet';

import { limitSize, type Size } from '@/domain/geometry';
import { VISION_INPUT_DIMENSION_PX } from '@/domain/vision';

import {
  readImagePixels,
  releaseTarget,
  renderPass,
  type DrawCallback,
  type GraphicsContext,
} from '../graphics/graphicsContext';
import { resampleSource } from '../source';
import type { VisionPicture } from './engineTypes';
import { getSource, type Stream } from './stream';

/** Returns the stream's visible picture at the size that inference takes. */
export function readVisionPicture(stream: Stream): VisionPicture {
  const source = getSource(stream);
  const bounds = { width: VISION_INPUT_DIMENSION_PX, height: VISION_INPUT_DIMENSION_PX };
  const size = limitSize(source.size, bounds);
  const { image } = resampleSource(stream.graphics, source, { name: 'vision', size });
  return { ...size, pixels: readImagePixels(image) };
}

/** Divides `lengthPx` evenly, so that the last block wastes almost nothing. */
function computeBlockLength(lengthPx: number, maxBlockLengthPx: number): number {
  return Math.ceil(lengthPx / Math.ceil(lengthPx / maxBlockLengthPx));
}

/** Returns the RGBA pixels of `draw`, using one surface of at most `maxBlockLengthPx` a side. */
export function readPixelsInBlocks(
  graphics: GraphicsContext,
  draw: DrawCallback,
  { width, height }: Size,
  maxBlockLengthPx: number,
): Uint8Array<ArrayBuffer> {
  const size = {
    width: computeBlockLength(width, maxBlockLengthPx),
    height: computeBlockLength(height, maxBlockLengthPx),
  };
  const pixels = new Uint8Array(width * height * 4);
  for (let top = 0; top < height; top += size.height) {
    for (let left = 0; left < width; left += size.width) {
      const image = renderPass(graphics, { name: 'block', size }, (canvas) => {
        canvas.translate(-left, -top);
        draw(canvas);
      });
      const block = readImagePixels(image);
      const rowByteCount = 4 * Math.min(size.width, width - left);
      for (let row = 0; row < Math.min(size.height, height - top); row++) {
        const offset = 4 * row * size.width;
        pixels.set(block.subarray(offset, offset + rowByteCount), 4 * ((top + row) * width + left));
      }
    }
  }
  releaseTarget(graphics, 'block');
  return pixels;
}
