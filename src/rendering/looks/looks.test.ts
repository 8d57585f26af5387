import { describe, expect, test, vi } from 'vitest';

import { getLookDefinition, LOOKS } from '.';
import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import {
  createCpuHost,
  createFrameParameters,
} from '../../../tests/support/rendering/createCpuHost';
import { createTestScene } from '../../../tests/support/rendering/createTestScene';
import {
  createPicture,
  measureDifference,
  paintBall,
  type TestPicture,
} from '../../../tests/support/rendering/testPictures';
import { DRIFT_PERIOD_MS } from '../lighting';
import { renderFrame } from '../renderFrame';
import { prepareSourceTexture } from '../source';
import { restoreTrackingState } from '../tracking/trackingState';

vi.mock('@/rendering/graphics/drawProgram', async (importOriginal) =>
  (await import('../../../tests/support/rendering/limitPassSizes')).limitPassSizes(importOriginal),
);

const SIZE = { width: 16, height: 16 };
const HOUR_MS = 3_600_000;
const SEVEN_DAYS_MS = 7 * 24 * HOUR_MS;

const host = createCpuHost(await loadCpuSkia());
const picture = createPicture(SIZE, paintBall);
const scene = createTestScene(host, picture);
const sourceMap = prepareSourceTexture(host, scene.source, { name: 'source', size: SIZE });
const tracking = restoreTrackingState({ exposureGain: 1, personPresence: null }, 0);

function renderLook(lookId: string, tiltDegrees = 0, timeMs = 0): TestPicture {
  const tilt = { pitchDegrees: tiltDegrees, rollDegrees: tiltDegrees };
  const parameters = {
    ...createFrameParameters({ lookId }, { tilt, timeMs }),
    loop: null,
    tracking,
  };
  const draw = renderFrame(host, scene, parameters, { size: SIZE, sourceMap, isTile: false });
  return { ...SIZE, payload: host.createVideoPayload(host, SIZE, draw) as Uint8Array };
}

test('LOOKS has the 24 looks in display order, of which the first three are free', () => {
  // prettier-ignore
  const expectedNames = [
    'Rainbow Sheen', 'Chrome', 'Pearl', 'Oil Slick', 'Foil', 'Prism', 'Frost', 'Nacre',
    'Anodised Metal', 'Silk', 'Opal', 'Soap Film', 'Compact Disc', 'Hologram', 'Liquid Gold',
    'Bismuth', 'Aurora', 'Beetle Shell', 'Morpho', 'Dichroic Glass', 'Glitter', 'Sequins',
    'Crystal', 'Lenticular',
  ];
  expect(LOOKS).toEqual(
    expectedNames.map((name, index) => {
      const id = name.toLowerCase().replace(' ', '-');
      return { id, name, index, isFree: index < 3, tiltResponsive: true, shaderKey: id };
    }),
  );
});

test('consecutive frames differ equally at 0 s, 1 h and 7 days', () => {
  const [firstStep, ...laterSteps] = [0, HOUR_MS, SEVEN_DAYS_MS].map((timeMs) =>
    measureDifference(renderLook('chrome', 0, timeMs), renderLook('chrome', 0, timeMs + 33)),
  );
  expect(firstStep).toBeGreaterThan(0);
  for (const step of laterSteps) expect(step).toBeCloseTo(firstStep, 1);
});

test.each(LOOKS.map(({ id }) => getLookDefinition(id)).filter((look) => look.listClearRects))(
  '$id has no detail in its clear rects',
  (look) => {
    const output = renderLook(look.id);
    using listClearRects = vi
      .spyOn(look, 'listClearRects')
      .mockReturnValue([{ x: 0, y: 0, width: 0, height: 0 }]);
    expect(output).toEqual(renderLook(look.id));
    expect(listClearRects).toHaveBeenCalled();
  },
);

test.each(LOOKS.map(({ id }) => getLookDefinition(id)).filter((look) => look.sceneControls))(
  '$id has sceneControls that equal its controls pass without a face',
  (look) => {
    const output = renderLook(look.id);
    const sksl = [look.sceneControls, look.controls].join('\n');
    using controls = vi.spyOn(look, 'controls', 'get').mockReturnValue(sksl);
    using sceneControls = vi.spyOn(look, 'sceneControls', 'get').mockReturnValue(undefined);
    expect(measureDifference(output, renderLook(look.id))).toBeLessThan(0.5);
    for (const spy of [controls, sceneControls]) expect(spy).toHaveBeenCalled();
  },
);

describe.each(LOOKS)('$id', ({ id }) => {
  test('changes the picture, responds to tilt, and is continuous across the hue wrap', () => {
    const upright = renderLook(id, 0.125);
    expect(measureDifference(upright, picture)).toBeGreaterThan(5);
    expect(measureDifference(upright, renderLook(id, 20))).toBeGreaterThan(3);
    expect(measureDifference(upright, renderLook(id, -0.125))).toBeLessThan(3);
  });

  test('drifts, and is continuous across the time wrap after seven days', () => {
    const wrapTimeMs = Math.ceil(SEVEN_DAYS_MS / DRIFT_PERIOD_MS) * DRIFT_PERIOD_MS;
    const before = renderLook(id, 0, wrapTimeMs - 1);
    expect(measureDifference(before, renderLook(id, 0, wrapTimeMs + 1))).toBeLessThan(0.5);
    expect(measureDifference(before, renderLook(id, 0, wrapTimeMs + 2500))).toBeGreaterThan(0.5);
  });

  test('avoids types and functions whose results differ between GPUs', () => {
    const { shading, pattern, controls, sceneControls, detail } = getLookDefinition(id);
    const sksl = [shading, pattern?.sksl, controls, sceneControls, detail]
      .join('\n')
      .replace(/\/\/.*/g, '');
    expect(sksl).not.toMatch(/\b(half[234]?|pow|normalize)\b/);
    for (const [call, lower, upper] of sksl.matchAll(/smoothstep\((-?[\d.]+), (-?[\d.]+),/g)) {
      expect(Number(lower), call).toBeLessThan(Number(upper));
    }
  });
});
