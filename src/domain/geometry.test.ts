import { expect, test } from 'vitest';

import { computeCroppedSize, computeCropRect, limitSize } from './geometry';

const STILL_SIZE = { width: 3024, height: 4032 };

test.each([
  [390 / 844, { width: 1863, height: 4032 }],
  [3 / 4, STILL_SIZE],
  [1, { width: 3024, height: 3024 }],
])('computeCropRect centres the largest region of aspect ratio %f', (aspectRatio, expectedSize) => {
  const cropRect = computeCropRect(STILL_SIZE, aspectRatio);
  expect(computeCroppedSize(STILL_SIZE, cropRect)).toEqual(expectedSize);
  expect(cropRect.x + cropRect.width / 2).toBeCloseTo(0.5, 6);
  expect(cropRect.y + cropRect.height / 2).toBeCloseTo(0.5, 6);
});

test('limitSize never enlarges, and never returns a side of 0', () => {
  const bounds = { width: 1000, height: 1000 };
  expect(limitSize(STILL_SIZE, bounds)).toEqual({ width: 750, height: 1000 });
  expect(limitSize({ width: 30, height: 40 }, bounds)).toEqual({ width: 30, height: 40 });
  expect(limitSize({ width: 1, height: 9000 }, bounds)).toEqual({ width: 1, height: 1000 });
});
