import { interpolateLinear } from './math';

/** Angles from the upright pose, in which both are 0. */
export interface Tilt {
  pitchDegrees: number;
  rollDegrees: number;
}

export interface TiltSample extends Tilt {
  /** Source time: 0 is the first frame of the capture. */
  timeMs: number;
}

/**
 * The direction of gravity in device axes, at any magnitude: x to the right, y to the top edge,
 * z out of the screen. The upright pose is (0, -1, 0).
 */
export interface GravityVector {
  x: number;
  y: number;
  z: number;
}

export const UPRIGHT_TILT: Tilt = { pitchDegrees: 0, rollDegrees: 0 };
export const TILT_SAMPLE_INTERVAL_MS = 1000 / 30;

const LOW_PASS_TIME_CONSTANT_MS = 120;
const HUE_DEGREES_PER_TILT_DEGREE = 4;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export function isValidGravity({ x, y, z }: GravityVector): boolean {
  const magnitude = Math.hypot(x, y, z);
  return Number.isFinite(magnitude) && magnitude > 0;
}

/** Advances a first-order low-pass filter from `previous` toward `sample` by `elapsedMs`. */
export function smoothGravity(
  previous: GravityVector,
  sample: GravityVector,
  elapsedMs: number,
): GravityVector {
  const fraction = 1 - Math.exp(-elapsedMs / LOW_PASS_TIME_CONSTANT_MS);
  return {
    x: interpolateLinear(previous.x, sample.x, fraction),
    y: interpolateLinear(previous.y, sample.y, fraction),
    z: interpolateLinear(previous.z, sample.z, fraction),
  };
}

/** Each angle is the elevation of one device axis, so it is continuous in every pose. */
export function computeTilt({ x, y, z }: GravityVector): Tilt {
  return {
    pitchDegrees: Math.atan2(z, Math.hypot(x, y)) * DEGREES_PER_RADIAN,
    rollDegrees: Math.atan2(x, Math.hypot(y, z)) * DEGREES_PER_RADIAN,
  };
}

/** Returns a value in [0, 360). */
export function computeHueOffsetDegrees({ pitchDegrees, rollDegrees }: Tilt): number {
  'worklet';
  const offsetDegrees = HUE_DEGREES_PER_TILT_DEGREE * (pitchDegrees * 0.5 + rollDegrees * 0.5);
  return ((offsetDegrees % 360) + 360) % 360;
}

/** Interpolates `samples`, which are sorted by time, and holds the first and last value. */
export function interpolateTilt(samples: readonly TiltSample[], timeMs: number): Tilt {
  const previous = samples.findLast((sample) => sample.timeMs <= timeMs) ?? samples.at(0);
  if (!previous) return UPRIGHT_TILT;
  const next = samples.find((sample) => sample.timeMs > timeMs) ?? previous;
  const intervalMs = next.timeMs - previous.timeMs;
  const fraction = intervalMs > 0 ? (timeMs - previous.timeMs) / intervalMs : 0;
  return {
    pitchDegrees: interpolateLinear(previous.pitchDegrees, next.pitchDegrees, fraction),
    rollDegrees: interpolateLinear(previous.rollDegrees, next.rollDegrees, fraction),
  };
}
