import { getCaptureEffect, getCaptureTilt, type Capture } from '@/domain/capture';
import type { Tilt } from '@/domain/tilt';
import { initializeCapture } from '@/storage/initializeCapture';

export const ANIMATED_PHOTO_DURATION_MS = 4000;

const SWEEP_ROLL_DEGREES = 28;
const SWEEP_PITCH_DEGREES = 8;
const SWEEP_EASING = 0.85;

export function isAnimatedPhoto(capture: Capture): boolean {
  return capture.type === 'video' && capture.sourceType === 'photo';
}

/**
 * A figure of eight around `centerTilt`. The light never stops, and is slowest where the clip loops,
 * because the key frame there adds its own change.
 */
export function computeSweepTilt(centerTilt: Tilt, sourceTimeMs: number): Tilt {
  const loopRadians = (2 * Math.PI * sourceTimeMs) / ANIMATED_PHOTO_DURATION_MS;
  const phaseRadians = loopRadians - SWEEP_EASING * Math.sin(loopRadians);
  return {
    pitchDegrees: centerTilt.pitchDegrees + SWEEP_PITCH_DEGREES * Math.sin(2 * phaseRadians),
    rollDegrees: centerTilt.rollDegrees + SWEEP_ROLL_DEGREES * Math.sin(phaseRadians),
  };
}

/**
 * The edits of `photo` become the clip's own settings, to which Reset returns. To store the clip,
 * give it its own id and copy of the source.
 */
export function createAnimatedPhoto(photo: Capture): Capture {
  return initializeCapture({
    ...photo,
    type: 'video',
    durationMs: ANIMATED_PHOTO_DURATION_MS,
    settings: { ...photo.settings, ...getCaptureEffect(photo), mode: 'video' },
    tiltSamples: [{ ...getCaptureTilt(photo, 0), timeMs: 0 }],
  });
}
