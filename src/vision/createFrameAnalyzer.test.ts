import { describe, expect, test } from 'vitest';

import type { FaceMesh } from '@/domain/vision';

import { createFrameAnalyzer } from './createFrameAnalyzer';
import { LANDMARKS } from './faceTopology';
import {
  createFaceInput,
  createFakeModels,
  INPUT_DIMENSION_PX,
  type Point,
} from '../../tests/support/vision/createFakeModels';

const FRAME_INTERVAL_MS = 50;
const CENTER: Point = [96, 96];

function createStream() {
  const { calledModels, runTask } = createFakeModels();
  const analyzer = createFrameAnalyzer();
  let timeMs = 0;
  const analyzeFaces = (
    faceCenters: Point[],
    { elapsedMs = FRAME_INTERVAL_MS, needsPersonMask = false } = {},
  ) => {
    timeMs += elapsedMs;
    return runTask(analyzer.analyzeFrame(0, createFaceInput(faceCenters, timeMs, needsPersonMask)));
  };
  const listOpacities = (faceCenters: Point[], frameCount: number) =>
    Array.from({ length: frameCount }, () =>
      Number((analyzeFaces(faceCenters).faces[0]?.opacity ?? 0).toFixed(2)),
    );
  return { analyzeFaces, listOpacities, calledModels };
}

const getCenterX = (face: FaceMesh) => face.positions[LANDMARKS.chin * 2] * INPUT_DIMENSION_PX;

describe('analyzeFrame', () => {
  test('tracks at most three faces, at full opacity on the first frame', () => {
    const { faces } = createStream().analyzeFaces([
      [40, 40],
      [150, 40],
      [40, 150],
      [150, 150],
    ]);
    expect(faces.map((face) => face.opacity)).toEqual([1, 1, 1]);
    expect(faces.map((face) => Math.round(getCenterX(face)))).toEqual([40, 150, 40]);
  });

  test('follows a moving face with the landmark model alone', () => {
    const { analyzeFaces, calledModels } = createStream();
    analyzeFaces([[40, 96]]);
    calledModels.length = 0;
    for (let x = 44; x <= 80; x += 4)
      expect(getCenterX(analyzeFaces([[x, 96]]).faces[0])).toBeCloseTo(x, 0);
    expect(calledModels).toEqual(Array(10).fill('face-landmarks'));
  });

  test('finds a second face within one second', () => {
    const { analyzeFaces } = createStream();
    analyzeFaces([CENTER]);
    expect(analyzeFaces([CENTER, [30, 30]], { elapsedMs: 1000 }).faces).toHaveLength(2);
  });

  test('keeps the opacity of a face that jumps out of its crop', () => {
    const { analyzeFaces } = createStream();
    analyzeFaces([[40, 96]]);
    const { faces } = analyzeFaces([[150, 96]]);
    expect(faces.map((face) => [Math.round(getCenterX(face)), face.opacity])).toEqual([[150, 1]]);
  });

  test('fades a new face in, and holds a lost face before fading it out', () => {
    const { listOpacities } = createStream();
    listOpacities([], 4);
    expect(listOpacities([CENTER], 5)).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
    expect(listOpacities([], 8)).toEqual([1, 1, 1, 0.8, 0.6, 0.4, 0.2, 0]);
  });

  test('bridges one missed frame at any inference rate', () => {
    const { analyzeFaces } = createStream();
    analyzeFaces([CENTER]);
    expect(analyzeFaces([], { elapsedMs: 900 }).faces[0].opacity).toBe(1);
  });

  test.each([-1, 5000])('restarts tracking after a time step of %i ms', (elapsedMs) => {
    const { analyzeFaces } = createStream();
    analyzeFaces([CENTER]);
    expect(analyzeFaces([], { elapsedMs }).faces).toEqual([]);
  });

  test('runs segmentation only while needsPersonMask is set', () => {
    const { analyzeFaces, calledModels } = createStream();
    expect(analyzeFaces([CENTER]).personMask).toBeNull();
    expect(calledModels).not.toContain('person-segmentation');
    const { personMask, isPersonDetected } = analyzeFaces([CENTER], { needsPersonMask: true });
    expect([personMask?.values[0], personMask?.values[128 * 256 + 128]]).toEqual([0, 255]);
    expect(isPersonDetected).toBe(true);
  });

  test('rejects pixels that do not match the size', () => {
    const task = createFrameAnalyzer().analyzeFrame(0, { ...createFaceInput([], 0), width: 10 });
    expect(() => task.next()).toThrow('pixels.length (147456) must be 4 * 10 * 192');
  });
});
