import { describe, expect, test, vi } from 'vitest';

import { FULL_FRAMING } from '@/domain/geometry';
import type { ParticleField } from '@/domain/trackingSnapshot';

import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import { createCpuHost } from '../../../tests/support/rendering/createCpuHost';
import {
  createPicture,
  createSquarePainter,
  type Painter,
} from '../../../tests/support/rendering/testPictures';
import { analyzeFrame } from '../frameAnalysis';
import { sparkles } from '../glows/sparkles';
import { createSource } from '../source';
import { readEdgeMap, type EdgeMap } from './edgeMap';
import { measureExposureGain } from './exposure';
import { updateParticleField } from './particleField';
import { spawnParticle } from './particleSpawn';
import { updateTrackingState, type TrackingState } from './trackingState';

const host = createCpuHost(await loadCpuSkia());

function createEdgeMap(paint: Painter, noiseLevels = 0, noiseSeed = 0): EdgeMap {
  const picture = createPicture({ width: 288, height: 288 }, paint, noiseLevels, noiseSeed);
  const source = createSource(host.loadFrame(picture), 0, FULL_FRAMING);
  const scene = {
    source,
    analysis: analyzeFrame(host, source),
    faces: [],
    faceMap: null,
    personMatte: null,
  };
  return readEdgeMap(host, scene, false);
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
const noiseMap = createEdgeMap(() => [128, 128, 128], 6);
const settled = updateField(undefined, squareMap, 0);

describe('particles', () => {
  test('a settled population has every age, and lies on the edges', () => {
    const ages = settled.particles.map(({ age }) => age);
    expect(ages.length).toBeGreaterThan(30);
    expect(Math.max(...ages) - Math.min(...ages)).toBeGreaterThan(0.8);
    expect(measureEdgeShare(settled, 0.5)).toBe(1);
  });

  test('flat noise spawns none', () => {
    expect(updateField(undefined, noiseMap, 0).particles).toEqual([]);
  });

  test('spawn probability follows the edge weight, which grows with the gradient', () => {
    const map = createEdgeMap((x) => Array(3).fill(x < 0.25 ? 150 : x < 0.75 ? 210 : 50));
    const weights = [0, 0];
    for (let index = 0; index < map.width * map.height; index++) {
      weights[index % map.width < map.width / 2 ? 0 : 1] += map.cells[4 * index + 3];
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
    const moved = updateField(settled, createEdgeMap(createSquarePainter(0.33, 0.3, 0.4)), 100);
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
