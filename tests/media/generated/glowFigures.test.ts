import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { GLOW_IDS } from '@/domain/effects';
import { readEdgeMap } from '@/rendering/tracking/edgeMap';
import { updateParticleField } from '@/rendering/tracking/particleField';

import { computeMeanDifference, readImageFile } from '../../support/images';
import { loadCpuSkia } from '../../support/loadCpuSkia';
import { createCpuHost } from '../../support/rendering/createCpuHost';
import { createTestScene } from '../../support/rendering/createTestScene';
import {
  createPicture,
  createSquarePainter,
  type Painter,
} from '../../support/rendering/testPictures';
import { getFixturePath, renderFile } from '../support/renderFiles';

const SIZE = { width: 400, height: 400 };
const SQUARE_SIDE = 0.3;
/** With this margin, the square covers 36% of the picture. */
const NEAR_DISTANCE = 0.15;
const RANDOM_SEEDS = [1, 2, 3];

const host = createCpuHost(await loadCpuSkia());

async function createInput(name: string, paint: Painter, noiseLevels: number) {
  const picture = createPicture(SIZE, paint, noiseLevels);
  const path = getFixturePath(`${name}.png`);
  await sharp(picture.payload, { raw: { ...SIZE, channels: 4 } }).toFile(path);
  // A rendered file does not hold its particles, so their positions come from CPU Skia.
  const edgeMap = readEdgeMap(host, createTestScene(host, picture), false);
  return { path, image: await readImageFile(path), getEdgeMap: () => edgeMap };
}

/** Negative inside the square. All values are fractions of the picture's width. */
function computeEdgeDistance(x: number, y: number): number {
  return Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) - SQUARE_SIDE / 2;
}

const squareOffset = (1 - SQUARE_SIDE) / 2;
const square = await createInput(
  'square',
  createSquarePainter(squareOffset, squareOffset, SQUARE_SIDE),
  3,
);
const noise = await createInput('noise', () => [60, 60, 60], 8);

describe.each(GLOW_IDS)('%s', (glowId) => {
  const renderGlow = async (path: string, randomSeed: number) =>
    readImageFile(
      await renderFile(path, 'png', { intensity: 0, glowId, randomSeed, timeMs: 1234 }),
    );

  test('spawns at least 90% of its particles within 2% of the edge of a square', () => {
    const distances = RANDOM_SEEDS.flatMap(
      (randomSeed) =>
        updateParticleField(undefined, { ...square, glowId, randomSeed }, 0).particles,
    ).map(({ x, y }) => Math.abs(computeEdgeDistance(x, y)));
    const nearCount = distances.filter((distance) => distance <= 0.02).length;
    expect(nearCount / distances.length).toBeGreaterThanOrEqual(0.9);
  });

  test('keeps most of its light near the square', async ({ annotate }) => {
    let totalLight = 0;
    let nearLight = 0;
    for (const randomSeed of RANDOM_SEEDS) {
      (await renderGlow(square.path, randomSeed)).pixels.forEach((level, index) => {
        const pixelIndex = Math.floor(index / 3);
        const x = (pixelIndex % SIZE.width) / SIZE.width;
        const y = Math.floor(pixelIndex / SIZE.width) / SIZE.height;
        const light = Math.max(0, level - square.image.pixels[index]);
        totalLight += light;
        if (computeEdgeDistance(x, y) <= NEAR_DISTANCE) nearLight += light;
      });
    }
    await annotate(`nearShare ${(nearLight / totalLight).toFixed(2)}`);
    expect(nearLight / totalLight).toBeGreaterThan(0.5);
  });

  test('adds nothing to flat noise', async () => {
    expect(computeMeanDifference(await renderGlow(noise.path, 1), noise.image)).toBe(0);
  });

  test('gives identical pixels for the same time and randomSeed only', async () => {
    const image = await renderGlow(square.path, 1);
    expect(computeMeanDifference(image, await renderGlow(square.path, 1))).toBe(0);
    expect(computeMeanDifference(image, await renderGlow(square.path, 2))).toBeGreaterThan(0.1);
  });
});
