import type { Unsubscribe } from '@/domain/emitter';
import {
  computeTilt,
  isValidGravity,
  smoothGravity,
  type GravityVector,
  type Tilt,
} from '@/domain/tilt';
import type { MotionService } from '@/services/DeviceServices';

/** Delivers the low-pass filtered tilt for each valid sensor sample. */
export function subscribeToTilt(
  motion: MotionService,
  listener: (tilt: Tilt) => void,
): Unsubscribe {
  let gravity: GravityVector | null = null;
  let previousTimeMs = 0;
  return motion.subscribeToGravity((sample) => {
    if (!isValidGravity(sample)) return;
    const timeMs = performance.now();
    gravity = gravity ? smoothGravity(gravity, sample, timeMs - previousTimeMs) : sample;
    previousTimeMs = timeMs;
    listener(computeTilt(gravity));
  });
}
