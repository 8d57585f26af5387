import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_CAPTURE_SETTINGS, type CaptureSettings } from '@/domain/captureSettings';
import { appLaunched } from '@/features/shell/lifecycleSlice';

import { restoreCaptureSettings } from './restoreCaptureSettings';

export const captureSettingsSlice = createSlice({
  name: 'captureSettings',
  initialState: DEFAULT_CAPTURE_SETTINGS,
  reducers: {
    captureSettingsChanged(state, action: PayloadAction<Partial<CaptureSettings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(appLaunched, (_state, action) =>
      restoreCaptureSettings(action.payload.storedPrefs.captureSettings),
    );
  },
  selectors: {
    selectCaptureSettings: (state) => state,
    selectStudioLight: (state) => state.studioLight,
  },
});

export const { captureSettingsChanged } = captureSettingsSlice.actions;
export const { selectCaptureSettings, selectStudioLight } = captureSettingsSlice.selectors;
