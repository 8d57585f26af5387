import { BRIGHTNESS_BY_POWER } from '@/domain/studioLight';
import { createTaskQueue } from '@/domain/taskQueue';
import { selectAppState } from '@/features/shell/lifecycleSlice';
import type { BrightnessService } from '@/services/DeviceServices';
import { hasChanged } from '@/store/hasChanged';
import type { RootState, StartListening } from '@/store/types';

import { selectStudioLight } from '../captureSettingsSlice';
import { selectCameraErrorCode, selectIsCameraOn } from '../session/cameraSlice';

/** Null means the user's own level. `inactive` restores it, because iOS ignores a background app. */
function selectTargetBrightness(state: RootState): number | null {
  const { on, power } = selectStudioLight(state);
  const isPreviewShown = selectIsCameraOn(state) && selectCameraErrorCode(state) === null;
  const isLit = on && isPreviewShown && selectAppState(state) === 'active';
  return isLit ? BRIGHTNESS_BY_POWER[power] : null;
}

export function addBrightnessListener(startListening: StartListening): void {
  // Serialised, so that the user's level is never read while an override is still applied.
  const enqueueTask = createTaskQueue();
  let userLevel: number | null = null;

  async function applyBrightness(brightness: BrightnessService, targetLevel: number | null) {
    if (targetLevel !== null) {
      userLevel ??= await brightness.getBrightness();
      await brightness.setBrightness(targetLevel);
    } else if (userLevel !== null) {
      await brightness.restoreBrightness(userLevel);
      userLevel = null;
    }
  }

  startListening({
    predicate: hasChanged(selectTargetBrightness),
    effect: (_action, { getState, extra: { services } }) =>
      enqueueTask(() => applyBrightness(services.brightness, selectTargetBrightness(getState()))),
  });
}
