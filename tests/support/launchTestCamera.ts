import { vi } from 'vitest';

import type { CaptureSettings } from '@/domain/captureSettings';
import {
  changeCaptureSettings,
  pressShutter,
  releaseShutter,
} from '@/features/camera/cameraThunks';
import { cameraVisibilityChanged, viewportMeasured } from '@/features/camera/session/cameraSlice';
import { prefsChanged } from '@/features/prefs/prefsSlice';

import type { TestServices } from './createTestServices';
import { launchTestStore } from './launchTestStore';
import { listStoredCaptures } from './listStoredCaptures';

/** Launches the store with the camera running on a 390x844 screen. Needs vitest's fake timers. */
export async function launchTestCamera(
  settings: Partial<CaptureSettings> = {},
  overrides?: Partial<TestServices>,
) {
  const testStore = await launchTestStore(overrides);
  const { store } = testStore;
  store.dispatch(prefsChanged({ onboardingDone: true }));
  store.dispatch(changeCaptureSettings(settings));
  store.dispatch(viewportMeasured({ width: 390, height: 844 }));
  store.dispatch(cameraVisibilityChanged(true));
  await vi.advanceTimersByTimeAsync(0);

  return {
    ...testStore,
    async holdShutter(durationMs: number) {
      store.dispatch(pressShutter());
      await vi.advanceTimersByTimeAsync(durationMs);
      store.dispatch(releaseShutter(durationMs));
      await vi.advanceTimersByTimeAsync(0);
    },
    getStoredCaptures: () => listStoredCaptures(testStore),
  };
}
