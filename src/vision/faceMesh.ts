import type { Size } from '@/domain/geometry';
import { clampValue } from '@/domain/math';
import type { FaceMesh } from '@/domain/vision';

import type { LandmarkPoints } from './faceLandmarks';
import {
  BORDER_RINGS,
  LANDMARK_COUNT,
  LANDMARKS,
  OUTLINE_LANDMARKS,
  VERTEX_COUNT,
} from './faceTopology';
import {
  addScaled,
  computeCrossProduct,
  computeLength,
  getVector,
  normalizeVector,
  type Vector,
} from './vector';
import { computeVertexNormals } from './vertexNormals';
import canonicalFace from '../../assets/models/canonical-face.json';

/** Inverse radius of the skull above the forehead, in inverse face heights. */
const SKULL_CURVATURE = 2.2;
/** Distances between the lips, in face heights. */
const CLOSED_MOUTH_GAP = 0.008;
const OPEN_MOUTH_GAP = 0.03;

function getRingVertex(ring: number, position: number): number {
  const index = position % OUTLINE_LANDMARKS.length;
  return ring < 0
    ? OUTLINE_LANDMARKS[index]
    : LANDMARK_COUNT + ring * OUTLINE_LANDMARKS.length + index;
}

/** Joins `ring` to the ring inside it. */
function triangulateRing(ring: number): number[] {
  return OUTLINE_LANDMARKS.flatMap((_, position) => {
    const inner = getRingVertex(ring - 1, position);
    const nextInner = getRingVertex(ring - 1, position + 1);
    const outer = getRingVertex(ring, position);
    const nextOuter = getRingVertex(ring, position + 1);
    return [inner, nextInner, outer, outer, nextInner, nextOuter];
  });
}

const LANDMARK_TRIANGLES = canonicalFace.triangleIndices;
/** Back to front. */
const MESH_TRIANGLES = BORDER_RINGS.map((_, ring) => triangulateRing(ring))
  .reverse()
  .flat()
  .concat(LANDMARK_TRIANGLES);

function getSpan(points: Float32Array, startIndex: number, endIndex: number): Vector {
  'worklet';
  return addScaled(getVector(points, endIndex), getVector(points, startIndex), -1);
}

/** Fills in the vertices of the border rings, which continue the surface beyond the outline. */
function extendSurface(points: Float32Array, normals: Float32Array): void {
  'worklet';
  const verticalAxis = getSpan(points, LANDMARKS.chin, LANDMARKS.forehead);
  const faceHeight = computeLength(verticalAxis);
  const up = normalizeVector(verticalAxis);
  const right = normalizeVector(getSpan(points, LANDMARKS.leftEar, LANDMARKS.rightEar));
  const backward = computeCrossProduct(right, up);

  OUTLINE_LANDMARKS.forEach((landmark, position) => {
    const angle = (2 * Math.PI * position) / OUTLINE_LANDMARKS.length;
    const outward = addScaled(addScaled([0, 0, 0], up, Math.cos(angle)), right, Math.sin(angle));
    const foreheadWeight = Math.max(0, Math.cos(angle)) ** 2;
    BORDER_RINGS.forEach(({ offset, foreheadOffset }, ring) => {
      const distance = offset + (foreheadOffset - offset) * foreheadWeight;
      const slope = distance * SKULL_CURVATURE;
      const direction = addScaled(outward, backward, slope);
      const index = (LANDMARK_COUNT + ring * OUTLINE_LANDMARKS.length + position) * 3;
      points.set(addScaled(getVector(points, landmark), direction, distance * faceHeight), index);
      normals.set(
        normalizeVector(addScaled(getVector(normals, landmark), direction, slope)),
        index,
      );
    });
  });
}

function measureMouthOpenness(points: Float32Array): number {
  'worklet';
  const faceHeight = computeLength(getSpan(points, LANDMARKS.chin, LANDMARKS.forehead)) || 1;
  const gap = computeLength(getSpan(points, LANDMARKS.lowerLip, LANDMARKS.upperLip)) / faceHeight;
  return clampValue((gap - CLOSED_MOUTH_GAP) / (OPEN_MOUTH_GAP - CLOSED_MOUTH_GAP), 0, 1);
}

function cullBackFaces(positions: Float32Array): Uint16Array<ArrayBuffer> {
  'worklet';
  const visible = new Uint16Array(MESH_TRIANGLES.length);
  let count = 0;
  for (let index = 0; index < MESH_TRIANGLES.length; index += 3) {
    const first = MESH_TRIANGLES[index];
    const second = MESH_TRIANGLES[index + 1];
    const third = MESH_TRIANGLES[index + 2];
    const x = positions[first * 2];
    const y = positions[first * 2 + 1];
    const signedArea =
      (positions[third * 2] - x) * (positions[second * 2 + 1] - y) -
      (positions[third * 2 + 1] - y) * (positions[second * 2] - x);
    if (signedArea <= 0) continue;
    visible[count++] = first;
    visible[count++] = second;
    visible[count++] = third;
  }
  return visible.slice(0, count);
}

/** Builds the drawable surface of a face from its landmarks. */
export function createFaceMesh(
  landmarks: LandmarkPoints,
  inputSize: Size,
  opacity: number,
): FaceMesh {
  'worklet';
  const points = new Float32Array(VERTEX_COUNT * 3);
  points.set(landmarks);
  const normals = computeVertexNormals(points, LANDMARK_TRIANGLES);
  extendSurface(points, normals);

  const positions = new Float32Array(VERTEX_COUNT * 2);
  for (let vertex = 0; vertex < VERTEX_COUNT; vertex++) {
    positions[vertex * 2] = points[vertex * 3] / inputSize.width;
    positions[vertex * 2 + 1] = points[vertex * 3 + 1] / inputSize.height;
  }
  return {
    positions,
    normals,
    triangleIndices: cullBackFaces(positions),
    mouthOpenness: measureMouthOpenness(points),
    opacity,
  };
}
