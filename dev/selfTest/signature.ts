import type { Size } from '@/domain/geometry';

export interface Picture extends Size {
  /** Tightly packed RGBA. */
  pixels: Uint8Array<ArrayBuffer>;
}

/**
 * What an effect changed, in tenths of a level. Each cell of a grid has four values: the mean change
 * of red, green and blue, and the mean step of that change between neighbouring pixels.
 */
export type Signature = number[];

/** An effect that draws nothing has an error of 1. */
export const MAX_SIGNATURE_ERROR = 0.15;

const COLUMN_COUNT = 3;
const ROW_COUNT = 4;
const DETAIL_OFFSET = 3;

export function computeSignature(picture: Picture, source: Picture): Signature {
  const { width, height, pixels } = picture;
  const getChange = (index: number) => pixels[index] - source.pixels[index];
  const sums = new Array<number>(4 * COLUMN_COUNT * ROW_COUNT).fill(0);
  for (let y = 0; y < height; y++) {
    const row = Math.floor((y * ROW_COUNT) / height);
    for (let x = 1; x < width; x++) {
      const cellOffset = 4 * (row * COLUMN_COUNT + Math.floor((x * COLUMN_COUNT) / width));
      for (let channel = 0; channel < 3; channel++) {
        const index = 4 * (y * width + x) + channel;
        sums[cellOffset + channel] += getChange(index);
        sums[cellOffset + DETAIL_OFFSET] += Math.abs(getChange(index) - getChange(index - 4));
      }
    }
  }
  const pixelsPerCell = (width * height) / (COLUMN_COUNT * ROW_COUNT);
  return sums.map((sum) => Math.round((10 * sum) / pixelsPerCell));
}

/** Returns the Euclidean distance as a fraction of the length of `expected`. */
export function computeSignatureError(actual: Signature, expected: Signature): number {
  const differences = actual.map((value, index) => value - expected[index]);
  return Math.hypot(...differences) / Math.hypot(...expected);
}
