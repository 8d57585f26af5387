import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  FREE_ENTITLEMENT,
  getEntitlementStatus,
  type Entitlement,
  type Tier,
} from '@/domain/entitlement';
import { appLaunched } from '@/features/shell/lifecycleSlice';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: { entitlementChanged: (_state, action: PayloadAction<Entitlement>) => action.payload },
  extraReducers(builder) {
    builder.addCase(appLaunched, (_state, action) => action.payload.storedPrefs.entitlement);
  },
  selectors: {
    selectEntitlement: (entitlement) => entitlement,
    selectEntitlementStatus: getEntitlementStatus,
    selectTier: (entitlement): Tier =>
      getEntitlementStatus(entitlement) === 'pro' ? 'pro' : 'free',
  },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectEntitlement, selectEntitlementStatus, selectTier } =
  entitlementSlice.selectors;
