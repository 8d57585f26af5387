import { clampValue } from '@/domain/math';
import type { Tilt } from '@/domain/tilt';

/** The range of `computeTilt`, so that every captured angle is reachable. */
export const MAX_LIGHT_DEGREES = 90;

const DEGREES_PER_POINT = 0.3;

const limitAngle = (degrees: number) => clampValue(degrees, -MAX_LIGHT_DEGREES, MAX_LIGHT_DEGREES);

/** A drag to the right adds roll, and an upward drag adds pitch. */
export function moveLight(tilt: Tilt, drag: { translationX: number; translationY: number }): Tilt {
  return {
    pitchDegrees: limitAngle(tilt.pitchDegrees - drag.translationY * DEGREES_PER_POINT),
    rollDegrees: limitAngle(tilt.rollDegrees + drag.translationX * DEGREES_PER_POINT),
  };
}
