'worklet';

import { limitSize, type Size } from '@/domain/geometry';
import { VISION_INPUT_DIMENSION_PX } from '@/domain/vision';

import {
  releaseTarget,
  renderPass,
  type DrawCallback,
  type GraphicsContext,
} from '../graphics/graphicsContext';
import { readImagePixels } from '../graphics/imagePixels';
import type { Rect } from '../graphics/pictureSpace';
import { resampleSource } from '../source';
import type { VisionPicture } from './engineTypes';
import { getSource, type Stream } from './stream';

/** A photo is drawn in blocks, because a 12 MP surface would take 49 MB. */
export const MAX_BLOCK_LENGTH_PX = 2048;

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

/** Covers `size` with equal blocks, which can extend past its right and bottom edges. */
export function listBlocks(size: Size, maxBlockLengthPx: number): Rect[] {
  const width = computeBlockLength(size.width, maxBlockLengthPx);
  const height = computeBlockLength(size.height, maxBlockLengthPx);
  const blocks = [];
  for (let y = 0; y < size.height; y += height) {
    for (let x = 0; x < size.width; x += width) blocks.push({ x, y, width, height });
  }
  return blocks;
}

/** Returns the RGBA pixels of `draw`, using one surface of at most `maxBlockLengthPx` a side. */
export function readPixelsInBlocks(
  graphics: GraphicsContext,
  draw: DrawCallback,
  { width, height }: Size,
  maxBlockLengthPx: number,
): Uint8Array<ArrayBuffer> {
  const pixels = new Uint8Array(width * height * 4);
  for (const block of listBlocks({ width, height }, maxBlockLengthPx)) {
    const { x, y } = block;
    const image = renderPass(graphics, { name: 'block', size: block }, (canvas) => {
      canvas.translate(-x, -y);
      draw(canvas);
    });
    const blockPixels = readImagePixels(image);
    const rowByteCount = 4 * Math.min(block.width, width - x);
    for (let row = 0; row < Math.min(block.height, height - y); row++) {
      const offset = 4 * row * block.width;
      pixels.set(blockPixels.subarray(offset, offset + rowByteCount), 4 * ((y + row) * width + x));
    }
  }
  releaseTarget(graphics, 'block');
  return pixels;
}
