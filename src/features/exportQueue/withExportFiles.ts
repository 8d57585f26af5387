import type { Capture } from '@/domain/capture';
import type { ExportPlan } from '@/export/createExportPlan';
import { executeExportPlan } from '@/export/executeExportPlan';
import { writeOriginalPhoto } from '@/export/transcodePhoto';
import { selectPrefs } from '@/features/prefs/prefsSlice';
import type { MediaFile } from '@/services/SharingServices';
import { getTemporaryPath } from '@/storage/capturePaths';
import { deleteOnFailure } from '@/storage/deleteOnFailure';
import type { AppThunk } from '@/store/types';

import {
  jobAdvanced,
  jobProgressed,
  selectExportProgressPercent,
  type ExportTarget,
} from './exportQueueSlice';

/** Each update redraws the screen, on the GPU that renders the clip. */
const FRAMES_PER_PROGRESS_UPDATE = 5;

export interface ExportFiles {
  rendered: MediaFile;
  /** The unprocessed photo, if "Save original" applies. */
  original?: MediaFile;
}

/** Names the file after the capture time, as in `holographic-20270107-221530.jpg`. */
function createMediaFile({ createdAt, type }: Capture, path: string, nameSuffix = ''): MediaFile {
  const timestamp = createdAt.replace(/[-:]|\..*/g, '').replace('T', '-');
  const extension = path.slice(path.lastIndexOf('.'));
  return {
    path,
    fileName: `holographic-${timestamp}${nameSuffix}${extension}`,
    mimeType: type === 'photo' ? 'image/jpeg' : 'video/mp4',
  };
}

function renderExport(plan: ExportPlan, signal: AbortSignal): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services, captureRepository }) => {
    const captureId = plan.capture.id;
    dispatch(jobAdvanced({ captureId, status: 'rendering' }));
    const stateUpdate = captureRepository.updateCapture(captureId, { exportState: 'exporting' });
    // A photo renders during this write. A clip would take too long to report its failure.
    if (plan.type === 'video') await stateUpdate;

    const outputPath = getTemporaryPath(services.ids.createId(), plan.type);
    let frameCount = 0;
    const execution = executeExportPlan(services, plan, {
      outputPath,
      signal,
      onProgress(fraction) {
        if (frameCount++ % FRAMES_PER_PROGRESS_UPDATE !== 0 && fraction < 1) return;
        const percent = Math.floor(fraction * 100);
        if (percent !== selectExportProgressPercent(getState())) dispatch(jobProgressed(percent));
      },
    });
    await Promise.allSettled([stateUpdate, execution]);
    await deleteOnFailure(services.files, outputPath, () => stateUpdate);
    if ((await execution) === 'cancelled') signal.throwIfAborted();
    const path = await captureRepository.attachExport(captureId, outputPath, plan.key);
    if (path === null) throw new Error(`captureId (${captureId}) was deleted during its export`);
    return path;
  };
}

function reuseOrRenderExport(plan: ExportPlan, signal: AbortSignal): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services, captureRepository }) => {
    const { id, exportState, lastExportKey, lastExportUri } = plan.capture;
    const isReusable = lastExportUri !== null && lastExportKey === plan.key;
    if (!isReusable || !(await services.files.hasFile(lastExportUri))) {
      return dispatch(renderExport(plan, signal));
    }
    if (exportState !== 'done') await captureRepository.updateCapture(id, { exportState: 'done' });
    return lastExportUri;
  };
}

/** Produces the files that `target` receives, and calls `runTask`. Rejects if `signal` aborts first. */
export function withExportFiles<T>(
  plan: ExportPlan,
  target: ExportTarget,
  signal: AbortSignal,
  runTask: (files: ExportFiles) => Promise<T>,
): AppThunk<Promise<T>> {
  return async (dispatch, getState, { services }) => {
    const { capture } = plan;
    const rendered = createMediaFile(capture, await dispatch(reuseOrRenderExport(plan, signal)));
    signal.throwIfAborted();
    if (target !== 'library' || plan.type !== 'photo' || !selectPrefs(getState()).saveOriginal) {
      return runTask({ rendered });
    }

    // Both files exist before either is saved, so a retry after a failed write saves no duplicate.
    const originalPath = getTemporaryPath(services.ids.createId(), 'photo');
    try {
      await writeOriginalPhoto(services, capture, originalPath);
      signal.throwIfAborted();
      return await runTask({
        rendered,
        original: createMediaFile(capture, originalPath, '-original'),
      });
    } finally {
      await services.files.deletePath(originalPath);
    }
  };
}
