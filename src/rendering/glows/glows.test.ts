import { describe, expect, test } from 'vitest';

import { getGlowDefinition, GLOWS } from '.';
import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import { createCpuHost } from '../../../tests/support/rendering/createCpuHost';
import { prepareGlow } from '../glowPass';
import { computeLighting } from '../lighting';
import { updateParticleField } from '../tracking/particleField';

const SIZE = { width: 96, height: 96 };
const skia = await loadCpuSkia();
const lighting = computeLighting({ pitchDegrees: 10, rollDegrees: -30 }, 0, null);
const getEdgeMap = () => ({
  ...SIZE,
  cells: new Uint8Array(4 * SIZE.width * SIZE.height).fill(200),
});

test('Sparkles is the only free glow', () => {
  expect(GLOWS.filter(({ isFree }) => isFree).map(({ id }) => id)).toEqual(['sparkles']);
});

describe.each(GLOWS)('$id', ({ id: glowId }) => {
  const createField = (randomSeed: number) =>
    updateParticleField(undefined, { glowId, randomSeed, getEdgeMap }, 0);

  test('gives identical pixels for the same randomSeed only', () => {
    const host = createCpuHost(skia);
    const renderGlow = (randomSeed: number) => {
      const frame = {
        particleField: createField(randomSeed),
        timeMs: 50,
        loop: null,
        lighting,
      };
      const drawGlow = prepareGlow(host, frame, SIZE);
      return host.createVideoPayload(SIZE, (canvas) => {
        canvas.clear(skia.Color('black'));
        drawGlow(canvas);
      });
    };
    expect(renderGlow(1)).toEqual(renderGlow(1));
    expect(renderGlow(1)).not.toEqual(renderGlow(2));
  });

  test.each([0, 1])('is invisible at age %i', (age) => {
    const { createSprites } = getGlowDefinition(glowId);
    const sprites = createField(1).particles.flatMap((particle) =>
      createSprites({ ...particle, age }, lighting),
    );
    expect(sprites.filter(({ opacity }) => !(opacity < 0.01))).toEqual([]);
  });
});
