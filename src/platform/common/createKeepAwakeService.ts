import type * as ExpoKeepAwake from 'expo-keep-awake';

import type { KeepAwakeService } from '@/services/DeviceServices';

export function createKeepAwakeService(
  keepAwake: Pick<typeof ExpoKeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>,
): KeepAwakeService {
  let lockCount = 0;
  return {
    acquireWakeLock() {
      const tag = `wake-lock-${lockCount++}`;
      let releaseLock = () => {};
      const released = new Promise<void>((resolve) => (releaseLock = resolve));
      Promise.all([keepAwake.activateKeepAwakeAsync(tag), released])
        .then(() => keepAwake.deactivateKeepAwake(tag))
        // The system may refuse a lock, for example in power-saving mode. The screen then dims.
        .catch(() => undefined);
      return () => releaseLock();
    },
  };
}
