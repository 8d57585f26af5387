import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProductId } from '@/domain/entitlement';
import { appLaunched } from '@/features/shell/lifecycleSlice';

import { entitlementChanged } from './entitlementSlice';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

interface PurchaseState {
  /** idle → purchasing → an outcome; idle → restoring → idle; pending → purchased or idle. */
  status: 'idle' | 'purchasing' | 'restoring' | PurchaseOutcome;
  /** The owned product whose purchase was counted, so that a renewal or redelivery is not. */
  reportedProductId: ProductId | null;
}

const initialState: PurchaseState = { status: 'idle', reportedProductId: null };

const isBusy = ({ status }: PurchaseState) => status === 'purchasing' || status === 'restoring';

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    paywallViewed(state) {
      if (!isBusy(state) && state.status !== 'pending') state.status = 'idle';
    },
    purchaseStarted(state) {
      state.status = 'purchasing';
    },
    purchaseEnded(state, action: PayloadAction<PurchaseOutcome>) {
      state.status = action.payload;
    },
    /** Dispatched once per purchase. */
    productPurchased(state, action: PayloadAction<ProductId>) {
      state.reportedProductId = action.payload;
    },
    pendingPurchaseChecked(state, { payload: isPending }: PayloadAction<boolean>) {
      if (isPending && state.status !== 'purchasing') state.status = 'pending';
      else if (!isPending && state.status === 'pending') state.status = 'idle';
    },
    restoreStarted(state) {
      state.status = 'restoring';
    },
    restoreEnded(state) {
      if (state.status === 'restoring') state.status = 'idle';
    },
  },
  extraReducers(builder) {
    builder.addCase(appLaunched, (state, action) => {
      state.reportedProductId = action.payload.storedPrefs.reportedProductId;
    });
    builder.addCase(entitlementChanged, (state, action) => {
      if (action.payload.tier === 'free') state.reportedProductId = null;
    });
  },
  selectors: { selectPurchaseStatus: (state) => state.status, selectIsStoreBusy: isBusy },
});

export const {
  paywallViewed,
  pendingPurchaseChecked,
  productPurchased,
  purchaseEnded,
  purchaseStarted,
  restoreEnded,
  restoreStarted,
} = purchaseSlice.actions;
export const { selectIsStoreBusy, selectPurchaseStatus } = purchaseSlice.selectors;
