import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AppState } from '@/services/DeviceServices';
import type { StoredPrefs } from '@/storage/createPrefsRepository';

const initialState: { appState: AppState } = { appState: 'active' };

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    /** The first action of every store. Slices take their persisted state from it. */
    appLaunched(state, action: PayloadAction<{ storedPrefs: StoredPrefs; appState: AppState }>) {
      state.appState = action.payload.appState;
    },
    appStateChanged(state, action: PayloadAction<AppState>) {
      state.appState = action.payload;
    },
  },
  selectors: { selectAppState: (state) => state.appState },
});

export const { appLaunched, appStateChanged } = lifecycleSlice.actions;
export const { selectAppState } = lifecycleSlice.selectors;

export function isLaunchOrForeground(action: UnknownAction): boolean {
  return (
    appLaunched.match(action) || (appStateChanged.match(action) && action.payload === 'active')
  );
}
