import { describe, expect, test } from 'vitest';

import { updatePersonTracking, type PersonTracking } from './personTracker';

const DIMENSION_PX = 100;

/** A model output with `confidence` from `left` to `right`, and `edgeConfidence` in column `right`. */
function createOutput({ left = 20, right = 60, confidence = 1, edgeConfidence = 0 } = {}) {
  return Float32Array.from({ length: DIMENSION_PX ** 2 }, (_, index) => {
    const column = index % DIMENSION_PX;
    if (column === right) return edgeConfidence;
    return column >= left && column < right ? confidence : 0;
  });
}

function trackOutputs(
  outputs: Float32Array[],
  { hasFace = false, sceneMotion = 1 } = {},
): PersonTracking[] {
  let tracking: PersonTracking | null = null;
  return outputs.map(
    (output) => (tracking = updatePersonTracking(tracking, output, { hasFace, sceneMotion })),
  );
}

const EMPTY_OUTPUT = createOutput({ confidence: 0 });

describe('updatePersonTracking', () => {
  test('keeps an edge steady whose confidence alternates between 0.45 and 0.55', () => {
    const outputs = [0.45, 0.55, 0.45, 0.55, 0.45].map((edgeConfidence) =>
      createOutput({ edgeConfidence }),
    );
    expect(trackOutputs(outputs).map(({ mask }) => mask.values[60])).toEqual(Array(5).fill(115));
  });

  test('keeps a pixel on its side for two contrary outputs in a still scene', () => {
    const contrary = createOutput({ edgeConfidence: 1 });
    const { mask } = trackOutputs([createOutput(), contrary, contrary], { sceneMotion: 0 })[2];
    expect(mask.values[60]).toBeLessThan(128);
  });

  test('ignores one empty output and accepts the second', () => {
    const [first, second, third] = trackOutputs([createOutput(), EMPTY_OUTPUT, EMPTY_OUTPUT]);
    expect([second.mask, second.isDetected]).toEqual([first.mask, true]);
    expect([Math.max(...third.mask.values), third.isDetected]).toEqual([0, false]);
  });

  test.each([1, 0.7])(
    'follows a jump of 20%% of the width at confidence %f within 3 masks',
    (confidence) => {
      const moved = createOutput({ left: 40, right: 80, confidence });
      const { mask } = trackOutputs([createOutput({ confidence }), moved, moved, moved])[3];
      expect(mask).toEqual(trackOutputs([moved])[0].mask);
    },
  );

  test.each([
    ['a large, confident mask', createOutput(), false, true],
    ['an uncertain mask', createOutput({ confidence: 0.9 }), false, false],
    ['a small mask', createOutput({ right: 30 }), false, false],
    [
      'a small, uncertain mask with a face',
      createOutput({ right: 30, confidence: 0.9 }),
      true,
      true,
    ],
    ['a face without a mask', EMPTY_OUTPUT, true, false],
  ])('decides on %s', (_, output, hasFace, expected) => {
    expect(trackOutputs([output], { hasFace })[0].isDetected).toBe(expected);
  });

  test('keeps a detected person whose mask shrinks', () => {
    expect(trackOutputs([createOutput(), createOutput({ right: 32 })])[1].isDetected).toBe(true);
  });
});
