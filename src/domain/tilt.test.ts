import { expect, test } from 'vitest';

import {
  computeHueOffsetDegrees,
  computeTilt,
  interpolateTilt,
  smoothGravity,
  UPRIGHT_TILT,
  type GravityVector,
} from './tilt';

const UPRIGHT_GRAVITY = { x: 0, y: -1, z: 0 };
const RADIANS_PER_DEGREE = Math.PI / 180;
const LEAN = Math.tan(RADIANS_PER_DEGREE);

test.each([
  [0, 0, 0],
  [20, 10, 60],
  [-20, 10, 340],
  [45, 45, 180],
])(
  'pitch %i and roll %i give a hue offset of %i degrees',
  (pitchDegrees, rollDegrees, expected) => {
    expect(computeHueOffsetDegrees({ pitchDegrees, rollDegrees })).toBe(expected);
  },
);

test('computeTilt measures from the upright pose, at any magnitude', () => {
  expect(computeTilt(UPRIGHT_GRAVITY)).toEqual(UPRIGHT_TILT);
  expect(computeTilt({ x: 0, y: -9.8, z: 9.8 })).toEqual({ pitchDegrees: 45, rollDegrees: 0 });
  expect(computeTilt({ x: -2, y: -2, z: 0 })).toEqual({ pitchDegrees: 0, rollDegrees: -45 });
});

test.each<[string, (sine: number, cosine: number) => GravityVector]>([
  ['pitch in portrait', (sine, cosine) => ({ x: LEAN, y: -cosine, z: sine })],
  ['pitch in landscape', (sine, cosine) => ({ x: cosine, y: LEAN, z: sine })],
  ['roll', (sine, cosine) => ({ x: sine, y: -cosine, z: LEAN })],
])('the hue is continuous through 360 degrees of %s with 1 degree of lean', (_name, getGravity) => {
  const hues = Array.from({ length: 361 }, (_, degrees) => {
    const radians = degrees * RADIANS_PER_DEGREE;
    return computeHueOffsetDegrees(computeTilt(getGravity(Math.sin(radians), Math.cos(radians))));
  });
  const steps = hues
    .slice(1)
    .map((hue, index) => Math.abs(((hue - hues[index] + 540) % 360) - 180));
  // One degree of rotation changes pitch and roll by at most one degree each.
  expect(Math.max(...steps)).toBeLessThanOrEqual(4);
  expect(Math.max(...steps)).toBeGreaterThan(1.9);
});

test('smoothGravity covers 63% of a step in 120 ms at any sample rate', () => {
  const target = { x: 1, y: 0, z: 0 };
  const halfway = smoothGravity(UPRIGHT_GRAVITY, target, 60);
  expect(smoothGravity(UPRIGHT_GRAVITY, target, 120).x).toBeCloseTo(0.632);
  expect(smoothGravity(halfway, target, 60).x).toBeCloseTo(0.632);
});

test('interpolateTilt is linear between samples and holds both ends', () => {
  const samples = [
    { timeMs: 100, pitchDegrees: 10, rollDegrees: 0 },
    { timeMs: 200, pitchDegrees: 30, rollDegrees: 0 },
  ];
  const pitches = [0, 125, 900].map((timeMs) => interpolateTilt(samples, timeMs).pitchDegrees);
  expect(pitches).toEqual([10, 15, 30]);
  expect(interpolateTilt([], 0)).toEqual(UPRIGHT_TILT);
});
