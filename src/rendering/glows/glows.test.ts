import { describe, expect, test, vi } from 'vitest';

import { GLOW_IDS, type GlowId } from '@/domain/effects';

import { getGlowDefinition, GLOWS } from '.';
import { listFaceZones, type FaceZone } from './faceClearance';
import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import { createCpuHost } from '../../../tests/support/rendering/createCpuHost';
import { createTestFace } from '../../../tests/support/rendering/createTestFace';
import {
  measureDifference,
  readColor,
  type TestPicture,
} from '../../../tests/support/rendering/testPictures';
import { prepareGlow } from '../glowPass';
import { computeLighting } from '../lighting';
import { updateParticleField } from '../tracking/particleField';

vi.mock('@/rendering/graphics/drawProgram', async (importOriginal) =>
  (await import('../../../tests/support/rendering/limitPassSizes')).limitPassSizes(importOriginal),
);

const SIZE = { width: 64, height: 64 };
/** In squares of the shorter side. It is about half of a 9:16 picture. */
const MAX_SPRITE_AREA = 0.95;
const SEVEN_DAYS_MS = 7 * 24 * 3_600_000;
const FACE_PIXELS = [
  { x: 25, y: 25 },
  { x: 38, y: 25 },
  { x: 32, y: 48 },
  { x: 32, y: 57 },
];

const host = createCpuHost(await loadCpuSkia());
const lighting = computeLighting({ pitchDegrees: 10, rollDegrees: -30 }, 0, null);
const getEdgeMap = () => ({
  ...SIZE,
  cells: new Uint8Array(4 * SIZE.width * SIZE.height).fill(200),
  noiseLevel: 50,
  peakLevel: 200,
  faceZones: [] as FaceZone[],
});

function createField(glowId: GlowId, randomSeed: number) {
  return updateParticleField(undefined, { glowId, randomSeed, getEdgeMap }, 0);
}

function renderGlow(
  glowId: GlowId,
  { randomSeed = 1, startTimeMs = 0, elapsedMs = 0, faceZones = [] as FaceZone[] },
): TestPicture {
  const particleField = { ...createField(glowId, randomSeed), timeMs: startTimeMs };
  const timeMs = startTimeMs + elapsedMs;
  const drawGlow = prepareGlow(
    host,
    { particleField, timeMs, loop: null, lighting, faceZones },
    SIZE,
  );
  const payload = host.createVideoPayload(host, SIZE, (canvas) => {
    canvas.clear(host.Skia.Color('black'));
    drawGlow(canvas);
  });
  return { ...SIZE, payload: payload as Uint8Array };
}

test('GLOWS has the eight glows in display order, of which only Sparkles is free', () => {
  expect(GLOWS).toMatchObject(GLOW_IDS.map((id) => ({ id, isFree: id === 'sparkles' })));
});

describe.each(GLOWS)('$id', ({ id }) => {
  const { createSprites } = getGlowDefinition(id);

  test('gives identical pixels for the same randomSeed only', () => {
    expect(measureDifference(renderGlow(id, {}), renderGlow(id, {}))).toBe(0);
    expect(
      measureDifference(renderGlow(id, {}), renderGlow(id, { randomSeed: 2 })),
    ).toBeGreaterThan(1);
  });

  test('animates after seven days exactly as at the start', () => {
    const measureStep = (startTimeMs: number) =>
      measureDifference(
        renderGlow(id, { startTimeMs }),
        renderGlow(id, { startTimeMs, elapsedMs: 33 }),
      );
    expect(measureStep(0)).toBeGreaterThan(0);
    expect(measureStep(SEVEN_DAYS_MS)).toBe(measureStep(0));
  });

  test('puts no light on the eyes, chin or throat', () => {
    const faceZones = listFaceZones([createTestFace()], { width: 1, height: 1 });
    for (let randomSeed = 0; randomSeed < 8; randomSeed++) {
      const picture = renderGlow(id, { randomSeed, faceZones });
      expect(Math.max(...FACE_PIXELS.flatMap(({ x, y }) => readColor(picture, x, y)))).toBe(0);
    }
  });

  test('spawns most of its population beside a face', () => {
    const map = {
      ...getEdgeMap(),
      faceZones: listFaceZones([createTestFace()], { width: 1, height: 1 }),
    };
    const { particles } = updateParticleField(
      undefined,
      { glowId: id, randomSeed: 1, getEdgeMap: () => map },
      0,
    );
    expect(particles.filter(({ x, y }) => Math.hypot(x - 0.5, y - 0.5) < 0.1)).toEqual([]);
    expect(particles.length).toBeGreaterThan(getGlowDefinition(id).particleCount / 2);
  });

  test.each([0, 1])('is invisible at age %i', (age) => {
    const sprites = createField(id, 1).particles.flatMap((particle) =>
      createSprites({ ...particle, age }, lighting),
    );
    expect(sprites.filter(({ opacity }) => !(opacity < 0.01))).toEqual([]);
  });

  test('takes colour from the source', () => {
    const particle = { age: 0.5, randomSeed: 1, edgeAngleRadians: 0 };
    const [onRed] = createSprites({ ...particle, color: [1, 0.1, 0.1] }, lighting);
    const [onBlue] = createSprites({ ...particle, color: [0.1, 0.1, 1] }, lighting);
    expect(onRed.color[0]).toBeGreaterThan(onBlue.color[0]);
  });

  test('has finite sprites whose mean total area is within the budget', () => {
    const fieldCount = 20;
    const sprites = Array.from({ length: fieldCount }, (_, seed) => createField(id, seed))
      .flatMap(({ particles }) => particles.filter(({ age }) => age > 0))
      .flatMap((particle) => createSprites(particle, lighting));
    const area = sprites.reduce((sum, sprite) => sum + 4 * sprite.halfWidth * sprite.halfHeight, 0);
    expect(sprites.flatMap((sprite) => Object.values(sprite).flat()).every(Number.isFinite)).toBe(
      true,
    );
    expect(area / fieldCount).toBeLessThan(MAX_SPRITE_AREA);
  });
});
