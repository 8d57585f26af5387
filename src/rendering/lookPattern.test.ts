import { expect, test, vi } from 'vitest';

import { readImagePixels } from './graphics/imagePixels';
import { prefilterPattern, renderPattern } from './lookPattern';
import type { LookPattern } from './looks/lookDefinition';
import { loadCpuSkia } from '../../tests/support/loadCpuSkia';
import { createCpuHost, type CpuHost } from '../../tests/support/rendering/createCpuHost';
import { measureDifference } from '../../tests/support/rendering/testPictures';

const EXTENT = { width: 1, height: 1 };
const SIZE = { width: 90, height: 90 };
/** It takes two frames to bake, and its stripes alias at the resolution of a tile. */
const PATTERN: LookPattern = {
  pixelsPerUnit: 720,
  filter: 'linear',
  sksl: 'float4 bakePattern(float2 position) { return float4(fract(250.0 * position.x)); }',
};

const skia = await loadCpuSkia();

function readPattern(host: CpuHost, onPatternPending?: () => void) {
  const output = { size: SIZE, isTile: false, onPatternPending };
  const patternMap = renderPattern(host, 'stripes', PATTERN, EXTENT, output);
  const { image } = prefilterPattern(host, 'stripes', patternMap, EXTENT, output);
  return { ...SIZE, payload: readImagePixels(image) };
}

const expectedPicture = readPattern(createCpuHost(skia));

test('a view has the pattern of a tile until the whole pattern is baked', () => {
  const host = createCpuHost(skia);
  const onPatternPending = vi.fn();
  const isExact = [0, 1, 2].map(
    () => measureDifference(readPattern(host, onPatternPending), expectedPicture) === 0,
  );
  expect(isExact).toEqual([false, false, true]);
  expect(onPatternPending).toHaveBeenCalledTimes(2);
});

test('the pattern of a tile is magnified without blocks', () => {
  const pattern: LookPattern = { ...PATTERN, filter: 'nearest' };
  const output = { isTile: false, onPatternPending: vi.fn() };
  const { filter } = renderPattern(createCpuHost(skia), 'stripes', pattern, EXTENT, output);
  expect(filter).toBe('linear');
});

test('an export completes a pattern that a view has baked in part', () => {
  const host = createCpuHost(skia);
  readPattern(host, vi.fn());
  readPattern(host, vi.fn());
  expect(measureDifference(readPattern({ ...host, targets: new Map() }), expectedPicture)).toBe(0);
});
