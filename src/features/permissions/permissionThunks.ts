import { prefsChanged } from '@/features/prefs/prefsSlice';
import type { PermissionStatus } from '@/services/PermissionService';
import type { AppThunk } from '@/store/types';

import {
  permissionsChecked,
  permissionsRequested,
  selectPermissions,
  silentRecordingChosen,
} from './permissionsSlice';

/** A failed call leaves the gate offering the request. */
function handlePermissionError(error: unknown): PermissionStatus {
  console.warn(error);
  return 'undetermined';
}

export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { permissions } }) => {
    const [camera, microphone] = await Promise.all([
      permissions.getPermissionStatus('camera').catch(handlePermissionError),
      permissions.getPermissionStatus('microphone').catch(handlePermissionError),
    ]);
    // Closing the first system prompt returns the app to the foreground in mid-request.
    if (selectPermissions(getState()).isRequesting) return;
    dispatch(permissionsChecked({ camera, microphone }));
  };
}

/** Requests what is missing, the camera first, and ends onboarding once both are granted. */
export function requestPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { permissions } }) => {
    const { statuses: previousStatuses, isRequesting } = selectPermissions(getState());
    if (!previousStatuses || isRequesting) return;
    dispatch(permissionsRequested());
    const statuses = { ...previousStatuses };
    for (const name of ['camera', 'microphone'] as const) {
      if (statuses[name] === 'granted') continue;
      statuses[name] = await permissions.requestPermission(name).catch(handlePermissionError);
      if (statuses[name] !== 'granted') break;
    }
    dispatch(permissionsChecked(statuses));
    if (statuses.camera === 'granted' && statuses.microphone === 'granted') {
      dispatch(prefsChanged({ onboardingDone: true }));
    }
  };
}

export function continueWithoutSound(): AppThunk {
  return (dispatch) => {
    dispatch(silentRecordingChosen(true));
    dispatch(prefsChanged({ onboardingDone: true }));
  };
}
