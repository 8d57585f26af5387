import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectPrefs } from '@/features/prefs/prefsSlice';
import type { PermissionName, PermissionStatus } from '@/services/PermissionService';
import type { RootState } from '@/store/types';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

interface PermissionsState {
  /** Null until the first check has finished. */
  statuses: PermissionStatuses | null;
  isRequesting: boolean;
  /** Not persisted: the gate offers the microphone again at the next launch. */
  isSilentRecordingAccepted: boolean;
}

const initialState: PermissionsState = {
  statuses: null,
  isRequesting: false,
  isSilentRecordingAccepted: false,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsRequested(state) {
      state.isRequesting = true;
    },
    permissionsChecked(state, action: PayloadAction<PermissionStatuses>) {
      state.statuses = action.payload;
      state.isRequesting = false;
    },
    silentRecordingChosen(state, action: PayloadAction<boolean>) {
      state.isSilentRecordingAccepted = action.payload;
    },
  },
  selectors: {
    selectPermissions: (state) => state,
    selectIsMicrophoneGranted: (state) => state.statuses?.microphone === 'granted',
  },
});

export const { permissionsRequested, permissionsChecked, silentRecordingChosen } =
  permissionsSlice.actions;
export const { selectPermissions, selectIsMicrophoneGranted } = permissionsSlice.selectors;

export function selectIsGatePassed(state: RootState): boolean {
  const { statuses, isSilentRecordingAccepted } = selectPermissions(state);
  return (
    selectPrefs(state).onboardingDone &&
    statuses?.camera === 'granted' &&
    (statuses.microphone === 'granted' || isSilentRecordingAccepted)
  );
}
