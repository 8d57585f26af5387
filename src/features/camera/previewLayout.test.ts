import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { computePreviewScale, STUDIO_LIGHT_POWERS } from '@/domain/studioLight';

import { computePreviewLayout } from './previewLayout';

test('the preview keeps its aspect ratio and stays inside the viewport at every scale', () => {
  const length = fc.integer({ min: 300, max: 1500 });
  const insets = { statusBar: 47, topBar: 115, shutter: 134 };
  const property = fc.property(
    fc.record({ width: length, height: length }),
    fc.constantFrom(9 / 16, 3 / 4, 1, 390 / 844),
    fc.constantFrom(0.67, 0.8, 1),
    (viewportSize, aspectRatio, scale) => {
      const { width, height, top } = computePreviewLayout(viewportSize, aspectRatio, scale, insets);
      expect(width / height).toBeCloseTo(aspectRatio, 6);
      expect(Math.max(width / viewportSize.width, height / viewportSize.height)).toBeCloseTo(1, 6);
      expect(top).toBeGreaterThanOrEqual(0);
      expect(Math.round(top + height * scale)).toBeLessThanOrEqual(viewportSize.height);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a scaled preview moves up only if its bottom edge would cross the shutter', () => {
  const viewportSize = { width: 400, height: 800 };
  const insets = { statusBar: 40, topBar: 100, shutter: 140 };
  const topOffsets = [0.69, 0.71].map(
    (scale) => computePreviewLayout(viewportSize, 0.5, scale, insets).top,
  );
  expect(topOffsets).toEqual([100, 70]);
});

test('studio light covers 35%, 45% and 55% of the screen', () => {
  const litPercentages = STUDIO_LIGHT_POWERS.map((power) =>
    Math.round(100 * (1 - computePreviewScale({ on: true, colour: 'pink', power }) ** 2)),
  );
  expect(litPercentages).toEqual([35, 45, 55]);
});
