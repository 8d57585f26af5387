import { describe, expect, test } from 'vitest';

import { filterJitter } from './jitterFilter';
import { createNeutralLandmarks } from '../../tests/support/vision/createFakeModels';

const FACE_SIZE_PX = 200;
const restingFace = createNeutralLandmarks([0, 0], FACE_SIZE_PX);
const filterFrame = (previous: typeof restingFace, measured: typeof restingFace) =>
  filterJitter(previous, measured, FACE_SIZE_PX, 33);

describe('filterJitter', () => {
  test('reduces jitter of half a pixel to less than a quarter of it', () => {
    let filtered = restingFace;
    for (let frame = 0; frame < 30; frame++) {
      filtered = filterFrame(
        filtered,
        createNeutralLandmarks([frame % 2 ? 0.5 : -0.5, 0], FACE_SIZE_PX),
      );
      expect(Math.abs(filtered[0] - restingFace[0])).toBeLessThan(0.125);
    }
  });

  test('follows a head movement of 2% of the face size in one frame', () => {
    const movedFace = createNeutralLandmarks([4, 0], FACE_SIZE_PX);
    expect(filterFrame(restingFace, movedFace)[0]).toBeCloseTo(movedFace[0], 1);
  });

  test('follows a single landmark, as in a blink, in one frame', () => {
    const blinkingFace = restingFace.with(1, restingFace[1] + 10);
    expect(filterFrame(restingFace, blinkingFace)[1]).toBeCloseTo(blinkingFace[1], 1);
  });
});
