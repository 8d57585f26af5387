'worklet';

import type { Size } from '@/domain/geometry';
import type { FaceMesh } from '@/domain/vision';
import { LANDMARKS } from '@/vision/faceTopology';

import { locateLandmark } from './faceGeometry';
import { listFaceSlots } from './faceSlots';

/** Colour alone takes wood and warm walls for skin, so it counts fully only on a head and neck. */
export const SKIN_REGION_SKSL = `
  // For each face: the forehead, then the vector from there to the chin.
  uniform float4 faceAxes[FACE_SLOT_COUNT];
  uniform float faceOpacities[FACE_SLOT_COUNT];
  // The point between the ears, which stays above the neck when the head turns.
  uniform float2 headCenters[FACE_SLOT_COUNT];

  float computeSkinRegion(float2 position) {
    float weight = 0.0;
    for (int index = 0; index < FACE_SLOT_COUNT; index++) {
      if (faceOpacities[index] > 0.0) {
        float2 axis = faceAxes[index].zw;
        // In face heights: x runs down the face, and y across it.
        float2 point = rotatePoint(position - faceAxes[index].xy, axis * float2(1, -1))
          / (dot(axis, axis) + 1e-6);
        point.x -= clamp(point.x, 0.3, 1.55);
        weight = max(weight, faceOpacities[index] * (1.0 - smoothstep(0.36, 0.8, length(point))));
      }
    }
    return mix(0.15, 1.0, weight);
  }
`;

export function listSkinRegionUniforms(faces: FaceMesh[], extent: Size): number[] {
  const slots = listFaceSlots(faces);
  const axes = slots.flatMap((face) => {
    if (!face) return [0, 0, 0, 0];
    const forehead = locateLandmark(face, LANDMARKS.forehead, extent);
    const chin = locateLandmark(face, LANDMARKS.chin, extent);
    return forehead.concat(chin[0] - forehead[0], chin[1] - forehead[1]);
  });
  const opacities = slots.map((face) => face?.opacity ?? 0);
  const headCenters = slots.flatMap((face) => {
    if (!face) return [0, 0];
    const leftEar = locateLandmark(face, LANDMARKS.leftEar, extent);
    const rightEar = locateLandmark(face, LANDMARKS.rightEar, extent);
    return [(leftEar[0] + rightEar[0]) / 2, (leftEar[1] + rightEar[1]) / 2];
  });
  return axes.concat(opacities, headCenters);
}
