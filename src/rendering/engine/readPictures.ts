'worklet';

import type { SkImage } from '@shopify/react-native-skia';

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
const MAX_BLOCK_LENGTH_PX = 1024;

/** Returns the stream's visible picture at the size that inference takes. */
export function readVisionPicture(stream: Stream): VisionPicture {
  const source = getSource(stream);
  const bounds = { width: VISION_INPUT_DIMENSION_PX, height: VISION_INPUT_DIMENSION_PX };
  const size = limitSize(source.size, bounds);
  const { image } = resampleSource(stream.graphics, source, { name: 'vision', size });
  return { ...size, pixels: readImagePixels(image) };
}

/** Divides `lengthPx` evenly, so that the last block wastes almost nothing. */
function computeBlockLength(lengthPx: number): number {
  return Math.ceil(lengthPx / Math.ceil(lengthPx / MAX_BLOCK_LENGTH_PX));
}

/** Draws equal blocks on one surface. They can extend past the right and bottom edges of `size`. */
export function renderBlocks(
  graphics: GraphicsContext,
  size: Size,
  draw: DrawCallback,
  readBlock: (image: SkImage, block: Rect) => void,
): void {
  const width = computeBlockLength(size.width);
  const height = computeBlockLength(size.height);
  for (let y = 0; y < size.height; y += height) {
    for (let x = 0; x < size.width; x += width) {
      const image = renderPass(graphics, { name: 'block', size: { width, height } }, (canvas) => {
        canvas.translate(-x, -y);
        draw(canvas);
      });
      readBlock(image, { x, y, width, height });
    }
  }
  releaseTarget(graphics, 'block');
}

/** Returns the RGBA pixels of `draw`. */
export function readPixelsInBlocks(
  graphics: GraphicsContext,
  size: Size,
  draw: DrawCallback,
): Uint8Array<ArrayBuffer> {
  const { width, height } = size;
  const pixels = new Uint8Array(width * height * 4);
  renderBlocks(graphics, size, draw, (image, block) => {
    const { x, y } = block;
    const blockPixels = readImagePixels(image);
    const rowByteCount = 4 * Math.min(block.width, width - x);
    for (let row = 0; row < Math.min(block.height, height - y); row++) {
      const offset = 4 * row * block.width;
      pixels.set(blockPixels.subarray(offset, offset + rowByteCount), 4 * ((y + row) * width + x));
    }
  });
  return pixels;
}
