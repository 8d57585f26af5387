import type { LandmarkPoints } from './faceLandmarks';

const REST_TIME_CONSTANT_MS = 250;
/** Displacements that count as motion and not as noise, in fractions of the face size. */
const HEAD_MOTION_THRESHOLD = 0.008;
const LANDMARK_MOTION_THRESHOLD = 0.015;

/**
 * A low-pass filter that opens with the displacement, so that a still face rests and a moving one
 * does not lag. The mean displacement has less noise than a single landmark and is filtered
 * separately, which moves the mesh as a whole before it deforms.
 */
export function filterJitter(
  previous: LandmarkPoints,
  measured: LandmarkPoints,
  faceSize: number,
  elapsedMs: number,
): LandmarkPoints {
  'worklet';
  const restRate = elapsedMs / REST_TIME_CONSTANT_MS;
  const computeGain = (x: number, y: number, threshold: number) =>
    1 - Math.exp(-restRate - (x * x + y * y) / (threshold * faceSize) ** 2);

  const pointCount = measured.length / 3;
  let meanX = 0;
  let meanY = 0;
  for (let index = 0; index < measured.length; index += 3) {
    meanX += (measured[index] - previous[index]) / pointCount;
    meanY += (measured[index + 1] - previous[index + 1]) / pointCount;
  }
  const headGain = computeGain(meanX, meanY, HEAD_MOTION_THRESHOLD);

  const filtered = new Float32Array(measured.length);
  for (let index = 0; index < measured.length; index += 3) {
    const x = measured[index] - previous[index] - meanX;
    const y = measured[index + 1] - previous[index + 1] - meanY;
    const z = measured[index + 2] - previous[index + 2];
    const gain = computeGain(Math.hypot(x, y), z, LANDMARK_MOTION_THRESHOLD);
    filtered[index] = previous[index] + meanX * headGain + x * gain;
    filtered[index + 1] = previous[index + 1] + meanY * headGain + y * gain;
    filtered[index + 2] = previous[index + 2] + z * gain;
  }
  return filtered;
}
