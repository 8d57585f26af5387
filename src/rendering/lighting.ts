'worklet';

import { computeHueOffsetDegrees, type Tilt } from '@/domain/tilt';

export const DRIFT_PERIOD_MS = 12_000;
const DEGREES_PER_TILT_UNIT = 45;

/** Makes all animation repeat after `durationMs`, starting at `startTimeMs`. */
export interface AnimationLoop {
  startTimeMs: number;
  durationMs: number;
}

/** Time and tilt in the bounded form that effects receive. Phases are in turns, from 0 to 1. */
export interface Lighting {
  /** Roll and pitch, where 1 is 45 degrees. */
  tilt: [number, number];
  huePhase: number;
  driftPhase: number;
  /** Cosine and sine of `driftPhase`. */
  drift: [number, number];
  /** A unit vector toward the key light: x right, y down, z toward the viewer. */
  lightDirection: [number, number, number];
}

export function wrapPhase(turns: number): number {
  return turns - Math.floor(turns);
}

function computeDriftPhase(timeMs: number, loop: AnimationLoop | null): number {
  if (!loop) return wrapPhase(timeMs / DRIFT_PERIOD_MS);
  const { startTimeMs, durationMs } = loop;
  return wrapPhase(startTimeMs / DRIFT_PERIOD_MS + (timeMs - startTimeMs) / durationMs);
}

export function computeLighting(tilt: Tilt, timeMs: number, loop: AnimationLoop | null): Lighting {
  const roll = tilt.rollDegrees / DEGREES_PER_TILT_UNIT;
  const pitch = tilt.pitchDegrees / DEGREES_PER_TILT_UNIT;
  const driftPhase = computeDriftPhase(timeMs, loop);
  const driftX = Math.cos(2 * Math.PI * driftPhase);
  const driftY = Math.sin(2 * Math.PI * driftPhase);
  // At rest the key light is above and to the left, as in a portrait studio.
  const lightX = -0.45 + 1.1 * roll + 0.1 * driftX;
  const lightY = -0.45 + 1.1 * pitch + 0.1 * driftY;
  const length = Math.hypot(lightX, lightY, 1);
  return {
    tilt: [roll, pitch],
    huePhase: computeHueOffsetDegrees(tilt) / 360,
    driftPhase,
    drift: [driftX, driftY],
    lightDirection: [lightX / length, lightY / length, 1 / length],
  };
}
