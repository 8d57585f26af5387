import { describe, expect, test } from 'vitest';

import { createModelCall, type Region } from './inputTensor';

const SIZE = { width: 100, height: 60 };

/** Returns the RGB levels at one tensor position, for a picture whose red is 2x and green is 4y. */
function sampleGradient(region: Region, column: number, row: number): number[] {
  const pixels = new Uint8Array(SIZE.width * SIZE.height * 4);
  for (let index = 0; index < pixels.length / 4; index++) {
    pixels.set(
      [2 * (index % SIZE.width) + 1, 4 * Math.floor(index / SIZE.width) + 2, 255, 255],
      index * 4,
    );
  }
  const input = { ...SIZE, pixels, timeMs: 0, needsPersonMask: false };
  const { tensor } = createModelCall(
    'face-detection',
    { input, exposureGain: 1, tensorPool: {} },
    region,
  );
  const start = (row * 192 + column) * 3;
  return Array.from(tensor.subarray(start, start + 3), (value) => Math.round((value + 1) * 127.5));
}

describe('createModelCall', () => {
  const region = { centerX: 50, centerY: 30, width: 40, height: 20, angleRadians: 0 };

  test('maps the corners of the region to the corners of the tensor', () => {
    expect(sampleGradient(region, 0, 0)).toEqual([60, 80, 255]);
    expect(sampleGradient(region, 191, 191)).toEqual([140, 160, 255]);
  });

  test('turns the region clockwise', () => {
    expect(sampleGradient({ ...region, angleRadians: Math.PI / 2 }, 0, 0)).toEqual([120, 40, 255]);
  });

  test('repeats the edge pixels outside the picture', () => {
    const oversized = { ...region, width: 400, height: 400 };
    expect(sampleGradient(oversized, 0, 0)).toEqual([1, 2, 255]);
    expect(sampleGradient(oversized, 191, 191)).toEqual([199, 238, 255]);
  });
});
