import { describe, expect, test } from 'vitest';

import { createFaceMesh } from './faceMesh';
import { LANDMARK_COUNT, LANDMARKS, VERTEX_COUNT } from './faceTopology';
import { computeLength, getVector } from './vector';
import { createNeutralLandmarks } from '../../tests/support/vision/createFakeModels';

const INPUT_SIZE = { width: 400, height: 400 };
const landmarks = createNeutralLandmarks([200, 200], 200);
const mesh = createFaceMesh(landmarks, INPUT_SIZE, 1);

describe('createFaceMesh', () => {
  test('returns unit normals that point away from the head', () => {
    for (let vertex = 0; vertex < VERTEX_COUNT; vertex++) {
      expect(computeLength(getVector(mesh.normals, vertex))).toBeCloseTo(1);
    }
    expect(getVector(mesh.normals, LANDMARKS.leftEar)[0]).toBeLessThan(-0.8);
    expect(getVector(mesh.normals, LANDMARKS.rightEar)[0]).toBeGreaterThan(0.8);
    expect(getVector(mesh.normals, LANDMARKS.chin)[1]).toBeGreaterThan(0.5);
    expect(getVector(mesh.normals, LANDMARKS.forehead)[2]).toBeGreaterThan(0.8);
  });

  test('continues the forehead upward as a dome', () => {
    const getY = (vertex: number) => mesh.positions[vertex * 2 + 1];
    expect(getY(LANDMARK_COUNT)).toBeLessThan(getY(LANDMARKS.forehead) - 0.05);
    expect(getVector(mesh.normals, LANDMARK_COUNT)[1]).toBeLessThan(
      getVector(mesh.normals, LANDMARKS.forehead)[1],
    );
  });

  test('omits the far side of a turned head', () => {
    const turnedLandmarks = landmarks.map((value, index) =>
      index % 3 === 0 ? (value + landmarks[index + 2]) * Math.SQRT1_2 : value,
    );
    const { triangleIndices } = createFaceMesh(turnedLandmarks, INPUT_SIZE, 1);
    const farCheekLandmark = 366;
    expect(mesh.triangleIndices).toContain(farCheekLandmark);
    expect(triangleIndices).not.toContain(farCheekLandmark);
    expect(triangleIndices).toContain(LANDMARKS.leftEar);
  });

  test('stays finite when all landmarks coincide', () => {
    const { positions, normals } = createFaceMesh(createNeutralLandmarks([9, 9], 0), INPUT_SIZE, 1);
    expect([...positions, ...normals].every(Number.isFinite)).toBe(true);
  });
});
