import { describe, expect, test } from 'vitest';

import { FULL_FRAMING } from '@/domain/geometry';

import { getLookDefinition, LOOKS } from '.';
import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import {
  createCpuHost,
  createFrameParameters,
} from '../../../tests/support/rendering/createCpuHost';
import {
  createPicture,
  measureDifference,
  paintBall,
  type TestPicture,
} from '../../../tests/support/rendering/testPictures';
import { analyzeFrame } from '../frameAnalysis';
import { DRIFT_PERIOD_MS } from '../lighting';
import { renderFrame } from '../renderFrame';
import { createSource, prepareSourceTexture } from '../source';
import { restoreTrackingState } from '../tracking/trackingState';

const SIZE = { width: 48, height: 48 };
const SEVEN_DAYS_MS = 7 * 24 * 3_600_000;

const host = createCpuHost(await loadCpuSkia());
const picture = createPicture(SIZE, paintBall);
const source = createSource(host.loadFrame(picture), 0, FULL_FRAMING);
// Shading at the size of the picture keeps CPU Skia fast enough for every look.
const scene = {
  source,
  analysis: { ...analyzeFrame(host, source), size: SIZE },
  faces: [],
  faceMap: null,
  personMatte: null,
};
const sourceMap = prepareSourceTexture(host, source, { name: 'source', size: SIZE });
const tracking = restoreTrackingState({ exposureGain: 1, personPresence: null }, 0);

function renderLook(lookId: string, tiltDegrees = 0, timeMs = 0): TestPicture {
  const tilt = { pitchDegrees: tiltDegrees, rollDegrees: tiltDegrees };
  const parameters = {
    ...createFrameParameters({ lookId }, { tilt, timeMs }),
    loop: null,
    tracking,
  };
  const draw = renderFrame(host, scene, parameters, { size: SIZE, sourceMap, isTile: true });
  return { ...SIZE, payload: host.createVideoPayload(SIZE, draw) as Uint8Array };
}

test('LOOKS has unique ids, consecutive indices, and the three free looks first', () => {
  expect(new Set(LOOKS.map(({ id }) => id)).size).toBe(LOOKS.length);
  expect(LOOKS.map(({ index }) => index)).toEqual([...LOOKS.keys()]);
  expect(LOOKS.filter(({ isFree }) => isFree).map(({ index }) => index)).toEqual([0, 1, 2]);
});

describe.each(LOOKS)('$id', ({ id }) => {
  test('changes the picture and responds to tilt', () => {
    expect(measureDifference(renderLook(id), picture)).toBeGreaterThan(5);
    expect(measureDifference(renderLook(id), renderLook(id, 20))).toBeGreaterThan(3);
  });

  test('is continuous across the hue wrap', () => {
    expect(measureDifference(renderLook(id, -0.125), renderLook(id, 0.125))).toBeLessThan(3);
  });

  test('drifts, and is continuous across the time wrap after seven days', () => {
    const wrapTimeMs = Math.ceil(SEVEN_DAYS_MS / DRIFT_PERIOD_MS) * DRIFT_PERIOD_MS;
    const before = renderLook(id, 0, wrapTimeMs - 1);
    expect(measureDifference(before, renderLook(id, 0, wrapTimeMs + 1))).toBeLessThan(0.5);
    expect(measureDifference(before, renderLook(id, 0, wrapTimeMs + 2500))).toBeGreaterThan(0.5);
  });

  test('avoids types and functions whose results differ between GPUs', () => {
    const { shading, pattern, controls, detail } = getLookDefinition(id);
    const sksl = [shading, pattern?.sksl, controls, detail].join('\n').replace(/\/\/.*/g, '');
    expect(sksl).not.toMatch(/\b(half[234]?|pow|normalize)\b/);
    for (const [call, lower, upper] of sksl.matchAll(/smoothstep\((-?[\d.]+), (-?[\d.]+),/g)) {
      expect(Number(lower), call).toBeLessThan(Number(upper));
    }
  });
});
