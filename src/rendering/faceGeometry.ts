'worklet';

import type { Size } from '@/domain/geometry';
import type { FaceMesh } from '@/domain/vision';
import { LANDMARKS } from '@/vision/faceTopology';

/** Returns x and y in picture space. */
export function locateLandmark({ positions }: FaceMesh, landmark: number, extent: Size): number[] {
  return [
    (positions[landmark * 2] - 0.5) * extent.width,
    (positions[landmark * 2 + 1] - 0.5) * extent.height,
  ];
}

/** From forehead to chin, in picture space. */
export function measureFaceHeight(face: FaceMesh, extent: Size): number {
  const forehead = locateLandmark(face, LANDMARKS.forehead, extent);
  const chin = locateLandmark(face, LANDMARKS.chin, extent);
  return Math.hypot(chin[0] - forehead[0], chin[1] - forehead[1]);
}
