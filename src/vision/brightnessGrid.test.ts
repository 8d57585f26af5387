import { expect, test } from 'vitest';

import { computeExposureGain, measureBrightness, measureSceneMotion } from './brightnessGrid';
import { createFaceInput } from '../../tests/support/vision/createFakeModels';

function measureSquare(centerX: number, editLevel = (level: number) => level) {
  const input = createFaceInput([[centerX, 96]], 0);
  return measureBrightness({ ...input, pixels: input.pixels.map(editLevel) });
}

test.each([
  [255, 1],
  [75, 2],
  [0, 3],
])('computeExposureGain for a peak level of %i is %i', (peakLevel, expectedGain) => {
  expect(computeExposureGain(measureSquare(96, (level) => level && peakLevel))).toBe(expectedGain);
});

test('measureSceneMotion tells a movement of 1% of the width from a change of 3 levels', () => {
  const grid = measureSquare(96);
  expect(measureSceneMotion(grid, measureSquare(98))).toBe(1);
  expect(
    measureSceneMotion(
      grid,
      measureSquare(96, (level) => level || 3),
    ),
  ).toBe(0);
});
