import { addPurchase, type ProductId } from '@/domain/entitlement';
import { getErrorCode } from '@/domain/errors';
import { toastShown } from '@/features/toast/toastSlice';
import type { PurchaseUpdate } from '@/services/PurchaseService';
import type { AppThunk } from '@/store/types';
import { strings } from '@/ui/strings';

import { selectEntitlement, selectTier } from './entitlementSlice';
import {
  productPurchased,
  purchaseEnded,
  purchaseStarted,
  restoreEnded,
  restoreStarted,
  selectIsStoreBusy,
} from './purchaseSlice';
import { saveEntitlement, verifyEntitlement } from './verificationThunks';

export function purchaseProduct(productId: ProductId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectIsStoreBusy(getState())) return;
    dispatch(purchaseStarted());
    try {
      await services.purchases.requestPurchase(productId);
    } catch (error) {
      dispatch(
        purchaseEnded(getErrorCode(error) === 'store-unavailable' ? 'unavailable' : 'failed'),
      );
    }
  };
}

/** Grants, persists, then finishes: if the app ends before the last step, the store redelivers. */
export function applyPurchaseUpdate(update: PurchaseUpdate): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(purchaseEnded(update.status));
    if (update.status !== 'purchased') return;

    const { transaction } = update;
    const previous = selectEntitlement(getState());
    const entitlement = addPurchase(previous, transaction, services.clock.getEpochMs());
    const isReported = getState().purchase.reportedProductId === transaction.productId;
    if (entitlement !== previous && !isReported) dispatch(productPurchased(transaction.productId));
    await dispatch(saveEntitlement(entitlement));
    await services.purchases.finishTransaction(transaction.transactionId);
  };
}

export function restorePurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectIsStoreBusy(getState())) return;
    dispatch(restoreStarted());
    const isVerified = await services.purchases.restorePurchases().then(
      () => dispatch(verifyEntitlement()),
      () => false,
    );
    dispatch(restoreEnded());
    const message = isVerified
      ? strings.paywall.restoreResults[selectTier(getState())]
      : strings.errors['store-unavailable'].title;
    dispatch(toastShown(message));
  };
}
