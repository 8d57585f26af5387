import type { Emitter, Unsubscribe } from '@/domain/emitter';
import type { Tilt } from '@/domain/tilt';
import { appLaunched } from '@/features/shell/lifecycleSlice';
import { hasChanged } from '@/store/hasChanged';
import type { StartListening } from '@/store/types';

import { selectPreviewEffect, selectVisibleAspectRatio } from './cameraSelectors';
import { previewLivenessChanged, selectIsCameraOn, selectIsPreviewLive } from './cameraSlice';
import { subscribeToTilt } from './subscribeToTilt';

/** Connects `LivePreview` to the store. Tilt bypasses the store, through `tiltEmitter`. */
export function addPreviewListeners(
  startListening: StartListening,
  tiltEmitter: Emitter<Tilt>,
): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, getState, extra }) {
      const { preview } = extra.services.render;
      function updateLiveness() {
        const { hasFrame, error } = preview.getStatus();
        const isLive = hasFrame && error === null;
        if (isLive !== selectIsPreviewLive(getState())) dispatch(previewLivenessChanged(isLive));
      }
      updateLiveness();
      preview.subscribeToStatus(updateLiveness);
      tiltEmitter.subscribe((tilt) => preview.setTilt(tilt));
    },
  });

  startListening({
    predicate: hasChanged(selectPreviewEffect, selectVisibleAspectRatio),
    effect(_action, { getState, extra }) {
      extra.services.render.preview.setParameters({
        effect: selectPreviewEffect(getState()),
        aspectRatio: selectVisibleAspectRatio(getState()),
      });
    },
  });

  let releaseCallbacks: Unsubscribe[] = [];
  startListening({
    predicate: hasChanged(selectIsCameraOn),
    effect(_action, { getState, extra: { services } }) {
      for (const releaseResource of releaseCallbacks) releaseResource();
      releaseCallbacks = selectIsCameraOn(getState())
        ? [services.keepAwake.acquireWakeLock(), subscribeToTilt(services.motion, tiltEmitter.emit)]
        : [];
    },
  });
}
