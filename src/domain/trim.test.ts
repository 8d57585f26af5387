import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SPEEDS } from './capture';
import {
  assertValidTrim,
  fitsStories,
  fitTrimToFreeTier,
  fitTrimToStories,
  moveTrimEnd,
  moveTrimStart,
} from './trim';

const createRange = (trimStartMs: number, trimEndMs: number) => ({ trimStartMs, trimEndMs });

test.each([
  [-50, 0],
  [1999.6, 2000],
  [3000, 3000],
  [3001, 3000],
])('moveTrimStart to %d ms gives %d ms', (positionMs, expectedMs) => {
  expect(moveTrimStart(createRange(500, 4000), positionMs)).toEqual(createRange(expectedMs, 4000));
});

test.each([
  [1499, 1500],
  [1500, 1500],
  [5001, 5000],
])('moveTrimEnd to %d ms gives %d ms', (positionMs, expectedMs) => {
  expect(moveTrimEnd(createRange(500, 4000), positionMs, 5000)).toEqual(
    createRange(500, expectedMs),
  );
});

test('every sequence of handle moves leaves a valid range, also in a clip under 1000 ms', async () => {
  const moves = fc.array(fc.tuple(fc.boolean(), fc.integer({ min: -2000, max: 17_000 })));
  const property = fc.property(fc.integer({ min: 1, max: 15_000 }), moves, (durationMs, steps) => {
    let range = createRange(0, durationMs);
    for (const [isStartHandle, positionMs] of steps) {
      range = (isStartHandle ? moveTrimStart : moveTrimEnd)(range, positionMs, durationMs);
      assertValidTrim(range, durationMs);
    }
  });
  await fc.assert(property, { seed: 1 });
});

test.each([
  [900, 1400, 'trimEndMs (1400) must be at least trimStartMs (900) + 1000'],
  [0, 999, 'trimEndMs (999) must be at least'],
  [0, 5001, 'trimEndMs (5001) must be at most durationMs (5000)'],
  [-1, 2000, 'trimStartMs (-1)'],
  [6000, 5000, 'less than durationMs (5000)'],
  [0, NaN, 'trimEndMs (NaN)'],
])('assertValidTrim rejects %d to %d ms', (trimStartMs, trimEndMs, expectedMessage) => {
  expect(() => assertValidTrim({ trimStartMs, trimEndMs }, 5000)).toThrow(expectedMessage);
});

test('fitTrimToFreeTier keeps the start and never extends the range', () => {
  expect(fitTrimToFreeTier(createRange(2000, 15_000))).toEqual(createRange(2000, 10_000));
  expect(fitTrimToFreeTier(createRange(2000, 5000))).toEqual(createRange(2000, 5000));
});

test('fitsStories measures the output and not the source', () => {
  expect(fitsStories(createRange(0, 10_000), 0.5)).toBe(true);
  expect(fitsStories(createRange(0, 10_001), 0.5)).toBe(false);
});

test.each(SPEEDS)('fitTrimToStories returns the longest range that fits at %dx', (speed) => {
  const range = fitTrimToStories(createRange(700, 60_000), speed);
  expect(fitsStories(range, speed)).toBe(true);
  expect(fitsStories(createRange(700, range.trimEndMs + 1), speed)).toBe(false);
});
