import { appLaunched, appStateChanged } from '@/features/shell/lifecycleSlice';
import { toastShown } from '@/features/toast/toastSlice';
import type { StartListening } from '@/store/types';
import { strings } from '@/ui/strings';

import { captureEdited, selectCaptureEdits } from './captureEditsSlice';
import { captureRecordChanged, capturesApi } from './capturesApi';

/** Collapses a slider drag into one write. */
const EDIT_DEBOUNCE_MS = 250;

export function addCapturesListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, extra }) {
      extra.captureRepository.subscribeToChanges((id) => {
        dispatch(
          capturesApi.util.invalidateTags([
            'CaptureList',
            { type: 'Capture', id: id ?? undefined },
          ]),
        );
        dispatch(captureRecordChanged(id));
      });
    },
  });

  startListening({
    actionCreator: captureEdited,
    async effect({ payload: { captureId } }, { condition, dispatch, getState, extra }) {
      const edits = selectCaptureEdits(getState(), captureId);
      // Leaving the foreground ends the wait, because timers stop in the background.
      await condition(appStateChanged.match, EDIT_DEBOUNCE_MS);
      if (edits !== selectCaptureEdits(getState(), captureId)) return;
      try {
        // One write also invalidates the thumbnail, so that a crash cannot leave a stale one.
        await extra.captureRepository.updateCapture(captureId, { ...edits, thumbUri: null });
      } catch {
        dispatch(toastShown(strings.captures.editNotSaved));
      }
    },
  });
}
