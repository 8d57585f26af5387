import type { Accelerometer } from 'expo-sensors';

import { TILT_SAMPLE_INTERVAL_MS } from '@/domain/tilt';
import type { MotionService } from '@/services/DeviceServices';

import type { NativePlatform } from '../NativePlatform';

export type AccelerometerLibrary = Pick<typeof Accelerometer, 'addListener' | 'setUpdateInterval'>;

/** Uses the accelerometer, because DeviceMotion runs five sensors on Android and needs a gyroscope. */
export function createNativeMotionService(
  accelerometer: AccelerometerLibrary,
  platform: NativePlatform,
): MotionService {
  // iOS reports gravity, and Android the reaction to it.
  const sign = platform.os === 'ios' ? 1 : -1;
  return {
    subscribeToGravity(listener) {
      accelerometer.setUpdateInterval(Math.floor(TILT_SAMPLE_INTERVAL_MS));
      const subscription = accelerometer.addListener(({ x, y, z }) => {
        listener({ x: sign * x, y: sign * y, z: sign * z });
      });
      return () => subscription.remove();
    },
  };
}
