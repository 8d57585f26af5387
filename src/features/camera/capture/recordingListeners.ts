import type { Emitter } from '@/domain/emitter';
import { isCapturing } from '@/domain/recording';
import type { Tilt } from '@/domain/tilt';
import { hasChanged } from '@/store/hasChanged';
import type { RootState, StartListening } from '@/store/types';

import { recordingEventOccurred, selectIsShutterIdle, selectRecording } from './recordingSlice';
import { checkRecordingSpace, runCapture } from './runCapture';
import { selectCanContinueCapture } from '../session/cameraSelectors';

const COUNTDOWN_INTERVAL_MS = 1000;

const selectIsCapturing = (state: RootState) => isCapturing(selectRecording(state));

/** Runs the side effects of the recording state machine, and feeds it its timer events. */
export function addRecordingListeners(
  startListening: StartListening,
  tiltEmitter: Emitter<Tilt>,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsCapturing(state) && !selectIsCapturing(previousState),
    effect: (_action, api) => runCapture(api, tiltEmitter),
  });

  startListening({
    predicate: hasChanged(selectRecording),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, extra }) {
      cancelActiveListeners();
      const recording = selectRecording(getState());
      if (recording.status === 'countdown') {
        extra.services.haptics.playHaptic('selection');
        await delay(COUNTDOWN_INTERVAL_MS);
        dispatch(recordingEventOccurred({ type: 'countdown-ticked' }));
      } else if (recording.status === 'recording') {
        await delay(Math.max(0, Math.ceil(recording.stopTimeMs - performance.now())));
        dispatch(recordingEventOccurred({ type: 'stop-time-reached' }));
      }
    },
  });

  startListening({
    predicate: hasChanged((state) => selectRecording(state).status),
    async effect(_action, api) {
      const recording = selectRecording(api.getState());
      if (recording.status === 'starting' || recording.status === 'saving') {
        api.extra.services.haptics.playHaptic('impact');
      }
      // Nobody should pose through a countdown for a recording that is then blocked.
      const isCountingToClip = recording.status === 'countdown' && recording.mode === 'video';
      if (isCountingToClip && !(await checkRecordingSpace(api))) {
        api.dispatch(recordingEventOccurred({ type: 'interrupted' }));
      }
    },
  });

  startListening({
    predicate: hasChanged(selectCanContinueCapture),
    effect(_action, { dispatch, getState }) {
      if (selectCanContinueCapture(getState()) || selectIsShutterIdle(getState())) return;
      dispatch(recordingEventOccurred({ type: 'interrupted' }));
    },
  });
}
