'worklet';

import { clampValue } from '@/domain/math';

import { getCellLuminance, type EdgeMap } from './edgeMap';

const TARGET_LUMINANCE = 0.55;
const MIN_EXPOSURE_GAIN = 0.85;
const MAX_EXPOSURE_GAIN = 4;
const SAMPLE_STRIDE = 3;

/** Returns the factor that brings the picture to a standard brightness. */
export function measureExposureGain(map: EdgeMap): number {
  let cubeSum = 0;
  let sampleCount = 0;
  for (let row = 0; row < map.height; row += SAMPLE_STRIDE) {
    for (let column = 0; column < map.width; column += SAMPLE_STRIDE) {
      cubeSum += (getCellLuminance(map, column, row) / 255) ** 3;
      sampleCount++;
    }
  }
  // The cubic mean follows a lit subject and not its dark surroundings.
  const gain = TARGET_LUMINANCE / Math.cbrt(cubeSum / sampleCount);
  return clampValue(gain, MIN_EXPOSURE_GAIN, MAX_EXPOSURE_GAIN);
}
