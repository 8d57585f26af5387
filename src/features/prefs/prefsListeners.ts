import { appLaunched } from '@/features/shell/lifecycleSlice';
import { toastShown } from '@/features/toast/toastSlice';
import type { StartListening } from '@/store/types';
import { strings } from '@/ui/strings';

import { prefsChanged } from './prefsSlice';

/** Collapses a slider drag into one write. */
const SETTINGS_DEBOUNCE_MS = 150;

export function addPrefsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: prefsChanged,
    async effect(action, { dispatch, extra }) {
      try {
        await extra.prefsRepository.updatePrefs(action.payload);
      } catch {
        dispatch(toastShown(strings.common.prefsNotSaved));
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      !appLaunched.match(action) && state.captureSettings !== previousState.captureSettings,
    async effect(_action, { cancelActiveListeners, delay, getState, extra }) {
      cancelActiveListeners();
      await delay(SETTINGS_DEBOUNCE_MS);
      await extra.prefsRepository.updatePrefs({ captureSettings: getState().captureSettings });
    },
  });
}
