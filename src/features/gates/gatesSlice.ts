import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_GATES, type Gates } from '@/analytics/fetchGates';

export const gatesSlice = createSlice({
  name: 'gates',
  initialState: DEFAULT_GATES,
  reducers: { gatesChanged: (_state, action: PayloadAction<Gates>) => action.payload },
  selectors: {
    selectPaywallVariant: (state) => state.paywallVariant,
    selectIsBackgroundOnlyEnabled: (state) => state.isBackgroundOnlyEnabled,
  },
});

export const { gatesChanged } = gatesSlice.actions;
export const { selectPaywallVariant, selectIsBackgroundOnlyEnabled } = gatesSlice.selectors;
