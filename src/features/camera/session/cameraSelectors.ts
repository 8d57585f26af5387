import { createSelector } from '@reduxjs/toolkit';

import type { AspectRatio } from '@/domain/captureSettings';
import { pickEffectSettings } from '@/domain/effects';
import { applyBackgroundOnlyGate, getEffectLockReasons } from '@/domain/exportPolicy';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import {
  selectIsGatePassed,
  selectIsMicrophoneGranted,
} from '@/features/permissions/permissionsSlice';
import { selectAppState } from '@/features/shell/lifecycleSlice';
import type { CameraConfiguration } from '@/services/CameraService';
import type { RootState } from '@/store/types';

import { selectRecording } from '../capture/recordingSlice';
import { selectCaptureSettings } from '../captureSettingsSlice';
import {
  selectIsCameraRunning,
  selectIsPreviewLive,
  selectPendingReviewId,
  selectViewportSize,
} from './cameraSlice';

const FIXED_ASPECT_RATIOS: Record<Exclude<AspectRatio, 'full'>, number> = {
  '9:16': 9 / 16,
  '3:4': 3 / 4,
  '1:1': 1,
};

/** Returns the configuration that the camera should run with, or null if it should be off. */
export function selectCameraConfiguration(state: RootState): CameraConfiguration | null {
  const isOnScreen = state.camera.isScreenVisible && selectAppState(state) !== 'background';
  if (!isOnScreen || !selectIsGatePassed(state)) return null;
  const { camera, mode } = selectCaptureSettings(state);
  return { facing: camera, mode, isAudioEnabled: selectIsMicrophoneGranted(state) };
}

/** A countdown or recording is interrupted when this becomes false. */
export function selectCanContinueCapture(state: RootState): boolean {
  return selectIsCameraRunning(state) && selectAppState(state) === 'active';
}

export function selectCanStartCapture(state: RootState): boolean {
  return selectCanContinueCapture(state) && selectIsPreviewLive(state);
}

/** From the end of a capture until Review opens, preview frames would only delay the save. */
export function selectIsPreviewPaused(state: RootState): boolean {
  return selectRecording(state).status === 'saving' || selectPendingReviewId(state) !== null;
}

/** Returns width / height of the region that preview, photo and clip show. */
export function selectVisibleAspectRatio(state: RootState): number {
  const { aspectRatio } = selectCaptureSettings(state);
  if (aspectRatio !== 'full') return FIXED_ASPECT_RATIOS[aspectRatio];
  const viewportSize = selectViewportSize(state);
  return viewportSize ? viewportSize.width / viewportSize.height : FIXED_ASPECT_RATIOS['9:16'];
}

export const selectPreviewEffect = createSelector(
  [selectCaptureSettings, selectExportPolicy],
  (settings, policy) => applyBackgroundOnlyGate(pickEffectSettings(settings), policy),
);

/** Lists what would keep the next capture from being exported. */
export const selectCaptureLockReasons = createSelector(
  [selectCaptureSettings, selectExportPolicy],
  (settings, policy) => (settings.mode === 'video' ? getEffectLockReasons(settings, policy) : []),
);
