import type { CaptureSettings } from '@/domain/captureSettings';
import type { StudioLightState } from '@/domain/studioLight';
import type { AppThunk } from '@/store/types';

import { lookSelected } from './cameraActions';
import { recordingEventOccurred, selectIsShutterIdle } from './capture/recordingSlice';
import { captureSettingsChanged, selectCaptureSettings } from './captureSettingsSlice';
import { selectCanStartCapture } from './session/cameraSelectors';
import { selectCanSwitchCamera, selectZoomFactor, zoomRequested } from './session/cameraSlice';

/** Settings are fixed from the shutter press until the capture is stored. */
export function changeCaptureSettings(changes: Partial<CaptureSettings>): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsShutterIdle(getState())) return;
    const previousLookId = selectCaptureSettings(getState()).lookId;
    dispatch(captureSettingsChanged(changes));
    if (changes.lookId && changes.lookId !== previousLookId) dispatch(lookSelected(changes.lookId));
  };
}

export function changeStudioLight(changes: Partial<StudioLightState>): AppThunk {
  return (dispatch, getState) => {
    const { studioLight } = selectCaptureSettings(getState());
    dispatch(changeCaptureSettings({ studioLight: { ...studioLight, ...changes } }));
  };
}

export function switchCamera(): AppThunk {
  return (dispatch, getState, { services }) => {
    if (!selectIsShutterIdle(getState()) || !selectCanSwitchCamera(getState())) return;
    services.haptics.playHaptic('selection');
    const { camera } = selectCaptureSettings(getState());
    dispatch(changeCaptureSettings({ camera: camera === 'front' ? 'rear' : 'front' }));
  };
}

export function scaleZoom(scale: number): AppThunk {
  return (dispatch, getState) => void dispatch(zoomRequested(selectZoomFactor(getState()) * scale));
}

export function pressShutter(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsShutterIdle(getState()) && !selectCanStartCapture(getState())) return;
    const { mode, timerSeconds } = selectCaptureSettings(getState());
    const timeMs = performance.now();
    dispatch(recordingEventOccurred({ type: 'shutter-pressed', timeMs, mode, timerSeconds }));
  };
}

export function releaseShutter(pressDurationMs: number): AppThunk {
  return (dispatch) => {
    const timeMs = performance.now();
    dispatch(recordingEventOccurred({ type: 'shutter-released', timeMs, pressDurationMs }));
  };
}
