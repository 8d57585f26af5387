import type { BackendSettings } from '@/analytics/sendRequest';
import { selectPrefs } from '@/features/prefs/prefsSlice';
import type { ListenerApi, RootState } from '@/store/types';

/** The toggle is on the first screen, so its value counts as consent only after that screen. */
export function selectIsBackendAllowed(state: RootState): boolean {
  const { analyticsEnabled, onboardingDone } = selectPrefs(state);
  return analyticsEnabled && onboardingDone;
}

/** Returns null when no request may be made. */
export function getBackendSettings({ getState, extra }: ListenerApi): BackendSettings | null {
  const { backendUrl } = extra.services.buildSettings;
  if (!backendUrl || !selectIsBackendAllowed(getState())) return null;
  return { backendUrl, installId: selectPrefs(getState()).installId };
}
