import { TILT_SAMPLE_INTERVAL_MS, type GravityVector } from '@/domain/tilt';
import type { MotionService } from '@/services/DeviceServices';

export interface MotionApis extends Pick<Window, 'addEventListener'> {
  /** `requestPermission` exists in Safari on iOS, which sends no events until it is granted. */
  DeviceOrientationEvent?: { prototype: unknown; requestPermission?: () => Promise<string> };
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The Euler angles jump near the upright pose; this vector does not. */
function computeGravity(betaDegrees: number, gammaDegrees: number): GravityVector {
  const beta = betaDegrees * RADIANS_PER_DEGREE;
  const gamma = gammaDegrees * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(beta) * Math.sin(gamma),
    y: -Math.sin(beta),
    z: -Math.cos(beta) * Math.cos(gamma),
  };
}

export function createWebMotionService(browser: MotionApis): MotionService {
  function requestMotionPermission(): void {
    // After a refusal no samples arrive, as on a device without the sensor.
    browser.DeviceOrientationEvent?.requestPermission?.().catch(() => undefined);
  }

  return {
    subscribeToGravity(listener) {
      const subscription = new AbortController();
      const { signal } = subscription;
      let gravity: GravityVector;
      let sampleTimer: ReturnType<typeof setInterval> | undefined;

      function handleOrientation({ beta, gamma }: DeviceOrientationEvent): void {
        if (beta === null || gamma === null) return;
        gravity = computeGravity(beta, gamma);
        // Browsers report only changes, and the low-pass filter needs a steady sample rate.
        sampleTimer ??= setInterval(() => listener(gravity), TILT_SAMPLE_INTERVAL_MS);
      }

      browser.addEventListener('deviceorientation', handleOrientation, { signal });
      // The request needs a user gesture.
      browser.addEventListener('click', requestMotionPermission, {
        capture: true,
        once: true,
        signal,
      });
      return () => {
        subscription.abort();
        clearInterval(sampleTimer);
      };
    },
  };
}
