import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_APP_PREFS, type AppPrefs } from '@/domain/appPrefs';
import { appLaunched } from '@/features/shell/lifecycleSlice';

const initialState: AppPrefs = { ...DEFAULT_APP_PREFS, installId: '' };

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState,
  reducers: {
    prefsChanged: (state, action: PayloadAction<Partial<typeof DEFAULT_APP_PREFS>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers(builder) {
    builder.addCase(appLaunched, (_state, action) => {
      const { analyticsEnabled, installId, onboardingDone, saveOriginal } =
        action.payload.storedPrefs;
      return { analyticsEnabled, installId, onboardingDone, saveOriginal };
    });
  },
  selectors: { selectPrefs: (state) => state },
});

export const { prefsChanged } = prefsSlice.actions;
export const { selectPrefs } = prefsSlice.selectors;
