import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Gates {
  paywallVariant: string;
  isBackgroundOnlyEnabled: boolean;
}

const initialState: Gates = { paywallVariant: 'a', isBackgroundOnlyEnabled: true };

export const gatesSlice = createSlice({
  name: 'gates',
  initialState,
  reducers: { gatesChanged: (_state, action: PayloadAction<Gates>) => action.payload },
  selectors: {
    selectPaywallVariant: (state) => state.paywallVariant,
    selectIsBackgroundOnlyEnabled: (state) => state.isBackgroundOnlyEnabled,
  },
});

export const { gatesChanged } = gatesSlice.actions;
export const { selectPaywallVariant, selectIsBackgroundOnlyEnabled } = gatesSlice.selectors;
