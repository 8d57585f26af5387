'worklet';

import type { Size } from '@/domain/geometry';
import { clampValue, interpolateLinear } from '@/domain/math';
import type { FaceMesh } from '@/domain/vision';
import { LANDMARKS } from '@/vision/faceTopology';

import { locateLandmark } from '../skinRegions';
import type { Sprite } from './glowDefinition';

/** The positions of the pupils between the outer corners of the eyes. */
const PUPIL_FRACTIONS = [0.16, 0.84];
// In face heights.
const EYE_RADIUS = 0.09;
const MOUTH_RADIUS = 0.13;
/** The share of a sprite's size that holds nearly all of its light. */
const LIT_FRACTION = 0.85;

/** A disc around an eye or a mouth, in picture space. */
export interface FeatureZone {
  x: number;
  y: number;
  radius: number;
  opacity: number;
}

export function listFeatureZones(faces: FaceMesh[], extent: Size): FeatureZone[] {
  return faces.flatMap((face) => {
    const left = locateLandmark(face, LANDMARKS.leftEyeOuterCorner, extent);
    const right = locateLandmark(face, LANDMARKS.rightEyeOuterCorner, extent);
    const forehead = locateLandmark(face, LANDMARKS.forehead, extent);
    const chin = locateLandmark(face, LANDMARKS.chin, extent);
    const faceHeight = Math.hypot(chin[0] - forehead[0], chin[1] - forehead[1]);
    const mouth = locateLandmark(face, LANDMARKS.upperLip, extent);
    const eyeZones = PUPIL_FRACTIONS.map((fraction) => ({
      x: interpolateLinear(left[0], right[0], fraction),
      y: interpolateLinear(left[1], right[1], fraction),
      radius: EYE_RADIUS * faceHeight,
      opacity: face.opacity,
    }));
    const radius = MOUTH_RADIUS * faceHeight;
    return eyeZones.concat({ x: mouth[0], y: mouth[1], radius, opacity: face.opacity });
  });
}

/**
 * Returns an opacity factor that falls to 0 before a sprite reaches a zone. `centerX` and `centerY`
 * are in picture space, and the sprite counts as a capsule.
 */
export function computeFeatureClearance(
  { halfWidth, halfHeight, rotationRadians }: Sprite,
  centerX: number,
  centerY: number,
  featureZones: FeatureZone[],
): number {
  const cosine = Math.cos(rotationRadians);
  const sine = Math.sin(rotationRadians);
  const capRadius = LIT_FRACTION * Math.min(halfWidth, halfHeight);
  let clearance = 1;
  for (const zone of featureZones) {
    const x = zone.x - centerX;
    const y = zone.y - centerY;
    const axisDistance = Math.hypot(
      Math.max(0, Math.abs(x * cosine + y * sine) - LIT_FRACTION * halfWidth + capRadius),
      Math.max(0, Math.abs(y * cosine - x * sine) - LIT_FRACTION * halfHeight + capRadius),
    );
    const proximity = clampValue(2 - (axisDistance - capRadius) / zone.radius, 0, 1);
    clearance = Math.min(clearance, 1 - zone.opacity * proximity);
  }
  return clearance;
}
