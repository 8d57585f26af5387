import { createTaskQueue } from '@/domain/taskQueue';
import { writeThumbnail } from '@/export/stillImages';
import { selectRecording } from '@/features/camera/capture/recordingSlice';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import { isLaunchOrForeground, selectAppState } from '@/features/shell/lifecycleSlice';
import { getTemporaryPath } from '@/storage/capturePaths';
import type { AppDispatch, AppThunk, StartListening } from '@/store/types';

import { selectCaptureEdits } from './captureEditsSlice';
import { captureRecordChanged } from './capturesApi';

/** A new capture's thumbnail waits this long, because Review needs the same decoder and GPU first. */
const THUMBNAIL_DELAY_MS = 700;

function renderMissingThumbnail(captureId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, captureRepository }) => {
    // iOS rejects GPU work in the background. The return to the foreground retries.
    if (selectAppState(getState()) === 'background') return;
    const capture = await captureRepository.getCapture(captureId);
    if (capture?.thumbUri !== null) return;

    let edits;
    do {
      edits = selectCaptureEdits(getState(), captureId);
      const policy = selectExportPolicy(getState());
      const temporaryPath = getTemporaryPath(services.ids.createId(), 'photo');
      await writeThumbnail(services, { ...capture, ...edits }, policy, temporaryPath);
      await captureRepository.attachThumbnail(captureId, temporaryPath);
    } while (edits !== selectCaptureEdits(getState(), captureId));
  };
}

/** Renders a thumbnail for every capture whose `thumbUri` is null, one at a time. */
export function addThumbnailListeners(startListening: StartListening): void {
  const enqueueTask = createTaskQueue();
  // Includes the running task, so that its own write, failed or not, does not enqueue it again.
  const pendingIds = new Set<string>();

  function enqueueThumbnail(captureId: string, dispatch: AppDispatch) {
    if (pendingIds.has(captureId)) return;
    pendingIds.add(captureId);
    void enqueueTask(() => dispatch(renderMissingThumbnail(captureId)))
      .catch((error) => console.warn(`No thumbnail for captureId (${captureId})`, error))
      .finally(() => pendingIds.delete(captureId));
  }

  startListening({
    actionCreator: captureRecordChanged,
    async effect({ payload: captureId }, { delay, dispatch, getState }) {
      if (selectRecording(getState()).status === 'saving') await delay(THUMBNAIL_DELAY_MS);
      if (captureId !== null) enqueueThumbnail(captureId, dispatch);
    },
  });

  startListening({
    predicate: isLaunchOrForeground,
    async effect(_action, { dispatch, extra }) {
      const captureIds = await extra.captureRepository.listIdsWithoutThumbnail();
      for (const captureId of captureIds) enqueueThumbnail(captureId, dispatch);
    },
  });
}
