import { recordClockReading, resolveEntitlement, type Entitlement } from '@/domain/entitlement';
import type { AppThunk } from '@/store/types';

import { entitlementChanged, selectEntitlement } from './entitlementSlice';
import { pendingPurchaseChecked } from './purchaseSlice';
import { queryStore } from './queryStore';

/** Applies `entitlement` at once, and resolves when it is persisted. */
export function saveEntitlement(entitlement: Entitlement): AppThunk<Promise<void>> {
  return async (dispatch, getState, { eventQueue, prefsRepository }) => {
    dispatch(entitlementChanged(entitlement));
    const { reportedProductId } = getState().purchase;
    // The `purchase` event must be stored before `reportedProductId` says that it is.
    await eventQueue.waitUntilSettled();
    await prefsRepository.updatePrefs({ entitlement, reportedProductId });
  };
}

/** Applies the passage of time, then asks the store. Resolves to whether the store answered. */
export function verifyEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    // A failed write must not stop verification: the next one writes again.
    const applyEntitlement = (entitlement: Entitlement) =>
      dispatch(saveEntitlement(entitlement)).catch(console.error);

    const previous = selectEntitlement(getState());
    await applyEntitlement(recordClockReading(previous, services.clock.getEpochMs()));
    const result = await queryStore(services.network, () => services.purchases.queryPurchases());
    if (!result) return false;

    // A purchase that completed during the query is newer than the query's result.
    const current = selectEntitlement(getState());
    if (current.source === previous.source && current.expiresAt === previous.expiresAt) {
      await applyEntitlement(resolveEntitlement(result.owned, services.clock.getEpochMs()));
      dispatch(pendingPurchaseChecked(result.hasPendingPurchase));
    }
    return true;
  };
}
