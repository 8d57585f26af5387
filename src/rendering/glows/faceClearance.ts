'worklet';

import type { Size } from '@/domain/geometry';
import { interpolateLinear } from '@/domain/math';
import type { FaceMesh } from '@/domain/vision';
import { LANDMARKS } from '@/vision/faceTopology';

import { locateLandmark, measureFaceHeight } from '../faceGeometry';

/** Sprites fade over this share of a zone's radius, outside the zone. */
const FEATHER_FRACTION = 0.25;

/** A disc over part of a face or its throat, in picture space. */
export interface FaceZone {
  x: number;
  y: number;
  radius: number;
  opacity: number;
}

export function listFaceZones(faces: FaceMesh[], extent: Size): FaceZone[] {
  return faces.flatMap((face) => {
    const forehead = locateLandmark(face, LANDMARKS.forehead, extent);
    const chin = locateLandmark(face, LANDMARKS.chin, extent);
    const leftEar = locateLandmark(face, LANDMARKS.leftEar, extent);
    const rightEar = locateLandmark(face, LANDMARKS.rightEar, extent);
    const faceHeight = measureFaceHeight(face, extent);
    const createZone = (start: number[], end: number[], fraction: number): FaceZone => ({
      x: interpolateLinear(start[0], end[0], fraction),
      y: interpolateLinear(start[1], end[1], fraction),
      radius: 0.35 * faceHeight,
      opacity: face.opacity,
    });
    const head = createZone(leftEar, rightEar, 0.5);
    const throat = { ...head, y: head.y + 0.68 * faceHeight, radius: 0.29 * faceHeight };
    return [createZone(forehead, chin, 0.24), createZone(forehead, chin, 0.66), head, throat];
  });
}

/** Returns an opacity factor that is 0 where a disc in picture space touches a zone. */
export function computeFaceClearance(
  x: number,
  y: number,
  radius: number,
  faceZones: FaceZone[],
): number {
  let clearance = 1;
  for (const zone of faceZones) {
    const gap = Math.hypot(x - zone.x, y - zone.y) - radius - zone.radius;
    const feather = FEATHER_FRACTION * zone.radius;
    if (gap >= feather) continue;
    const proximity = gap > 0 ? 1 - gap / feather : 1;
    clearance = Math.min(clearance, 1 - zone.opacity * proximity);
  }
  return clearance;
}
