import { shallowEqual } from 'react-redux';

import { getErrorCode } from '@/domain/errors';
import { awaitWithTimeout } from '@/domain/timeout';
import { checkPermissions } from '@/features/permissions/permissionThunks';
import { appLaunched, isLaunchOrForeground } from '@/features/shell/lifecycleSlice';
import { hasChanged } from '@/store/hasChanged';
import type { RootState, StartListening } from '@/store/types';

import { selectCameraConfiguration } from './cameraSelectors';
import {
  cameraFailed,
  cameraRestartRequested,
  cameraStarted,
  cameraStarting,
  cameraStopped,
  previewFailed,
  selectIsCameraOn,
  selectIsCameraRunning,
  selectIsPreviewLive,
  selectZoomFactor,
  zoomRequested,
} from './cameraSlice';

/** A browser can show its permission prompt again during a start. */
const CAMERA_START_TIMEOUT_MS = 30_000;
const BLACK_PREVIEW_TIMEOUT_MS = 2000;

function addLifecycleListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      cameraRestartRequested.match(action) ||
      !shallowEqual(selectCameraConfiguration(state), selectCameraConfiguration(previousState)),
    async effect(action, { cancelActiveListeners, dispatch, getState, signal, extra }) {
      cancelActiveListeners();
      const { camera } = extra.services;
      const configuration = selectCameraConfiguration(getState());
      dispatch(configuration ? cameraStarting() : cameraStopped());
      if (!configuration || cameraRestartRequested.match(action)) {
        camera.stopCamera().catch(console.warn);
      }
      if (!configuration) return;

      const resultAction = await awaitWithTimeout(
        camera.startCamera(configuration),
        CAMERA_START_TIMEOUT_MS,
        'startCamera',
      ).then(cameraStarted, (error) => cameraFailed(getErrorCode(error)));
      if (!signal.aborted && selectIsCameraOn(getState())) dispatch(resultAction);
    },
  });
}

function addFailureListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, getState, extra }) {
      extra.services.camera.subscribeToErrors((error) => {
        if (!selectIsCameraOn(getState())) return;
        // When a call has taken only the microphone, a restart gives a silent camera.
        const canRestartHelp = !getState().camera.hasRestartedAutomatically;
        dispatch(
          canRestartHelp ? cameraRestartRequested({ isAutomatic: true }) : cameraFailed(error.code),
        );
      });
    },
  });

  startListening({
    actionCreator: cameraFailed,
    async effect(_action, { dispatch, extra }) {
      await extra.services.camera.stopCamera();
      // The cause can be a permission that was revoked while the camera ran.
      await dispatch(checkPermissions());
    },
  });

  // A call can take the camera or the microphone without sending the app to the background.
  startListening({
    predicate: (action, _state, { camera }) =>
      isLaunchOrForeground(action) &&
      (camera.status === 'failed' ||
        (camera.status === 'running' && camera.info?.isMicrophoneUnavailable === true)),
    effect: (_action, { dispatch }) =>
      void dispatch(cameraRestartRequested({ isAutomatic: false })),
  });
}

function selectIsPreviewBlack(state: RootState): boolean {
  return selectIsCameraRunning(state) && !selectIsPreviewLive(state);
}

/** The camera keeps running behind the error, so that a late frame still clears it. */
function addBlackPreviewListener(startListening: StartListening): void {
  startListening({
    predicate: hasChanged(selectIsPreviewBlack),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, extra }) {
      cancelActiveListeners();
      if (!selectIsPreviewBlack(getState())) return;
      await delay(BLACK_PREVIEW_TIMEOUT_MS);
      const errorCode = extra.services.render.preview.getStatus().error?.code ?? 'camera-failed';
      const canRestartHelp =
        errorCode !== 'graphics-unavailable' && !getState().camera.hasRestartedAutomatically;
      dispatch(
        canRestartHelp ? cameraRestartRequested({ isAutomatic: true }) : previewFailed(errorCode),
      );
    },
  });
}

/** Keeps `CameraService` in the state that `selectCameraConfiguration` describes. */
export function addSessionListeners(startListening: StartListening): void {
  addLifecycleListener(startListening);
  addFailureListeners(startListening);
  addBlackPreviewListener(startListening);
  startListening({
    actionCreator: zoomRequested,
    effect: (_action, { getState, extra }) =>
      extra.services.camera.setZoom(selectZoomFactor(getState())),
  });
}
