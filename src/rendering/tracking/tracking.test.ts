import { describe, expect, test, vi } from 'vitest';

import type { ParticleField } from '@/domain/trackingSnapshot';

import { getCellWeight, readEdgeMap, type EdgeMap } from './edgeMap';
import { measureExposureGain } from './exposure';
import { updateParticleField } from './particleField';
import { followEdge } from './particleMotion';
import { spawnParticle } from './particleSpawn';
import { updateTrackingState, type TrackingState } from './trackingState';
import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import { createCpuHost } from '../../../tests/support/rendering/createCpuHost';
import { createTestScene } from '../../../tests/support/rendering/createTestScene';
import {
  createPicture,
  createSquarePainter,
  type Painter,
} from '../../../tests/support/rendering/testPictures';
import { sparkles } from '../glows/sparkles';

vi.mock('@/rendering/graphics/drawProgram', async (importOriginal) =>
  (await import('../../../tests/support/rendering/limitPassSizes')).limitPassSizes(importOriginal),
);

const host = createCpuHost(await loadCpuSkia());

function createEdgeMap(paint: Painter, noiseLevels = 0, noiseSeed = 0): EdgeMap {
  const picture = createPicture({ width: 288, height: 288 }, paint, noiseLevels, noiseSeed);
  return readEdgeMap(host, createTestScene(host, picture), false);
}

function updateField(previous: ParticleField | undefined, map: EdgeMap, timeMs: number) {
  return updateParticleField(
    previous,
    { glowId: 'sparkles', randomSeed: 1, getEdgeMap: () => map },
    timeMs,
  );
}

function measureEdgeShare({ particles }: ParticleField, centerX: number): number {
  const nearEdge = particles.filter(
    ({ x, y, opacity }) =>
      opacity > 0 && Math.abs(Math.max(Math.abs(x - centerX), Math.abs(y - 0.5)) - 0.2) <= 0.02,
  );
  return nearEdge.length / particles.length;
}

const squareMap = createEdgeMap(createSquarePainter(0.3, 0.3, 0.4), 3, 1);
const movedMap = createEdgeMap(createSquarePainter(0.33, 0.3, 0.4));
const noiseMap = createEdgeMap(() => [128, 128, 128], 6);
const settled = updateField(undefined, squareMap, 0);

describe('particles', () => {
  test('a settled population has every age, and lies on the edges', () => {
    const ages = settled.particles.map(({ age }) => age);
    // The outline is 1.6 long, and no gap on it fits another particle.
    expect(ages.length).toBeGreaterThan(1.6 / (2 * sparkles.minSpacing));
    expect(Math.max(...ages) - Math.min(...ages)).toBeGreaterThan(0.8);
    expect(measureEdgeShare(settled, 0.5)).toBe(1);
  });

  test.each([
    [12, 2],
    [128, 12],
  ])('level %i with %i levels of noise spawns none', (level, noiseLevels) => {
    const map = createEdgeMap(() => [level, level, level], noiseLevels);
    expect(updateField(undefined, map, 0).particles).toEqual([]);
  });

  test('a step of 12 levels in a dim, noisy scene holds a population that follows it', () => {
    const createDimMap = (left: number, noiseSeed: number) => {
      const paint = createSquarePainter(left, 0.3, 0.4);
      return createEdgeMap((x, y) => paint(x, y).map((level) => 8 + level / 17.5), 1.5, noiseSeed);
    };
    const field = updateField(undefined, createDimMap(0.3, 1), 0);
    expect(field.particles.length).toBeGreaterThan(0.75 * settled.particles.length);
    expect(measureEdgeShare(field, 0.5)).toBe(1);
    expect(measureEdgeShare(updateField(field, createDimMap(0.33, 2), 100), 0.53)).toBeGreaterThan(
      0.9,
    );
  });

  test.each([
    ['a still edge', squareMap, 9],
    ['a moving edge', movedMap, 120],
    ['a lost edge', noiseMap, 120],
  ])('following %s takes few reads per particle', (_, map, maxReadCount) => {
    let readCount = 0;
    const cells = new Proxy(map.cells, {
      get(target, key) {
        readCount++;
        return Reflect.get(target, key);
      },
    });
    for (const particle of settled.particles) followEdge(particle, { ...map, cells });
    expect(readCount / settled.particles.length).toBeLessThanOrEqual(maxReadCount);
  });

  test('spawn probability follows the edge weight, which grows with the gradient', () => {
    const map = createEdgeMap((x) => Array(3).fill(x < 0.25 ? 150 : x < 0.75 ? 210 : 50));
    const weights = [0, 0];
    for (let index = 0; index < map.width * map.height; index++) {
      const column = index % map.width;
      weights[column < map.width / 2 ? 0 : 1] += getCellWeight(
        map,
        column,
        Math.floor(index / map.width),
      );
    }
    // The steps are 60 and 160 levels, less the noise threshold of 10.
    expect(weights[1] / weights[0]).toBeCloseTo(3, 0);

    const sampleCount = 2000;
    const weakCount = Array.from({ length: sampleCount }, (_, seed) =>
      spawnParticle(map, sparkles, seed, []),
    ).filter((particle) => particle!.x < 0.5).length;
    const probability = weights[0] / (weights[0] + weights[1]);
    const deviation = Math.sqrt(sampleCount * probability * (1 - probability));
    expect(Math.abs(weakCount - sampleCount * probability)).toBeLessThan(3 * deviation);
  });

  test('they stay put while only the noise changes', () => {
    const { particles } = updateField(
      settled,
      createEdgeMap(createSquarePainter(0.3, 0.3, 0.4), 3, 2),
      100,
    );
    expect(
      particles.filter((p) => p.x !== p.previousX || p.y !== p.previousY || p.opacity < 1),
    ).toEqual([]);
  });

  test('they follow a moving edge', () => {
    const moved = updateField(settled, movedMap, 100);
    expect(measureEdgeShare(moved, 0.53)).toBeGreaterThan(0.9);
  });

  test('they fade out and are removed when their edge disappears', () => {
    const fading = updateField(settled, noiseMap, 100);
    expect(new Set(fading.particles.map(({ opacity }) => opacity))).toEqual(new Set([0]));
    expect(updateField(fading, noiseMap, 200).particles).toEqual([]);
  });

  test('a field of another glow is replaced by a settled one', () => {
    expect(updateField({ ...settled, glowId: 'dust', particles: [] }, squareMap, 0)).toEqual(
      settled,
    );
  });
});

describe('updateTrackingState', () => {
  const observation = { glowId: null, randomSeed: 1, isPersonDetected: null };

  test.each([
    [null, 4],
    ['sparkles', 10],
  ] as const)('with glow %s, 30 frames read the GPU on %i', (glowId, expectedCount) => {
    const readFrameIndices = new Set<number>();
    let state: TrackingState | null = null;
    for (let index = 0; index < 30; index++) {
      const getEdgeMap = vi.fn(() => squareMap);
      state = updateTrackingState(
        state,
        { ...observation, glowId, getEdgeMap },
        (index * 1000) / 30,
      );
      if (getEdgeMap.mock.calls.length > 0) readFrameIndices.add(index);
    }
    expect(readFrameIndices.size).toBe(expectedCount);
  });

  test('exposure adapts gradually, to a finite gain on black', () => {
    const blackMap = { ...noiseMap, cells: noiseMap.cells.map(() => 0) };
    const lit = updateTrackingState(null, { ...observation, getEdgeMap: () => noiseMap }, 0);
    const dark = updateTrackingState(lit, { ...observation, getEdgeMap: () => blackMap }, 300);
    expect(measureExposureGain(blackMap)).toBe(4);
    expect(dark.exposureGain).toBeGreaterThan(lit.exposureGain);
    expect(dark.exposureGain).toBeLessThan(3);
  });
});
