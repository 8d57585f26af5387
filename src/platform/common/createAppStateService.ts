import type { AppState as ReactNativeAppState } from 'react-native';

import type { AppState, AppStateService } from '@/services/DeviceServices';

/** React Native also reports `unknown` and `extension`, and no state at all during launch. */
function parseAppState(status: string | null | undefined): AppState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createAppStateService(
  appState: Pick<typeof ReactNativeAppState, 'currentState' | 'addEventListener'>,
): AppStateService {
  return {
    getAppState: () => parseAppState(appState.currentState),
    subscribeToAppState(listener) {
      const subscription = appState.addEventListener('change', (status) =>
        listener(parseAppState(status)),
      );
      return () => subscription.remove();
    },
  };
}
