import type { UnknownAction } from '@reduxjs/toolkit';

import type { EventContent } from '@/domain/eventSchema';
import { captureStored, lookSelected } from '@/features/camera/cameraActions';
import { paywallViewed, productPurchased } from '@/features/entitlement/purchaseSlice';
import { exportAttemptEnded } from '@/features/exportQueue/exportQueueSlice';
import { selectPrefs } from '@/features/prefs/prefsSlice';
import { selectAppState } from '@/features/shell/lifecycleSlice';
import type { RootState } from '@/store/types';

/** Stays true under a system prompt, so that dismissing one is not another `app_open`. */
function selectIsAppOpen(state: RootState): boolean {
  return selectPrefs(state).onboardingDone && selectAppState(state) !== 'background';
}

/** Returns the analytics event that `action` stands for, or null. */
export function deriveEvent(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): EventContent | null {
  if (selectIsAppOpen(state) && !selectIsAppOpen(previousState)) {
    return { name: 'app_open', properties: {} };
  }
  if (lookSelected.match(action)) {
    return { name: 'look_selected', properties: { lookId: action.payload } };
  }
  if (captureStored.match(action)) {
    const { type, durationMs } = action.payload;
    const properties =
      type === 'photo'
        ? { type, durationMs: null }
        : { type, durationMs: Math.round(durationMs ?? 0) };
    return { name: 'capture', properties };
  }
  if (exportAttemptEnded.match(action)) {
    const { type, locked, result } = action.payload;
    return { name: 'export', properties: { type, locked, result } };
  }
  if (productPurchased.match(action)) {
    return { name: 'purchase', properties: { product: action.payload } };
  }
  return paywallViewed.match(action) ? { name: 'paywall_view', properties: {} } : null;
}
