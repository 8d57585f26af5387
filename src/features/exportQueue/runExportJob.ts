import type { Capture } from '@/domain/capture';
import { getErrorCode } from '@/domain/errors';
import { fitsStories } from '@/domain/trim';
import { createExportPlan } from '@/export/createExportPlan';
import { loadEditedCapture } from '@/features/captures/captureThunks';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import { toastShown } from '@/features/toast/toastSlice';
import type { AppThunk } from '@/store/types';
import { strings } from '@/ui/strings';

import { deliverExport } from './deliverExport';
import {
  exportAttemptEnded,
  jobAdvanced,
  jobEnded,
  selectExportJob,
  type ExportAttempt,
  type ExportRequest,
  type ExportTarget,
  type JobOutcome,
} from './exportQueueSlice';
import { withExportFiles } from './withExportFiles';

const ATTEMPT_RESULTS: Record<JobOutcome['status'], ExportAttempt['result']> = {
  completed: 'success',
  cancelled: 'cancelled',
  failed: 'failed',
  locked: 'blocked',
  denied: 'blocked',
  'too-long': 'blocked',
  'gesture-required': 'blocked',
};

function exportCapture(
  capture: Capture,
  target: ExportTarget,
  signal: AbortSignal,
): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState, { services }) => {
    const policy = selectExportPolicy(getState());
    const plan = createExportPlan(capture, policy);
    if (plan.type === 'locked') return { status: 'locked' };
    if (target === 'stories' && !fitsStories(capture, capture.speed)) {
      // Without Instagram the share sheet opens, and it has no length limit.
      const availability = await services.share.getStoriesAvailability();
      if (availability === 'available') return { status: 'too-long' };
    }

    const outcome = await dispatch(
      withExportFiles(plan, target, signal, async (files) => {
        // A purchase or an expiry during rendering changes the watermark or the lock.
        if (selectExportPolicy(getState()) !== policy) return null;
        dispatch(jobAdvanced({ captureId: capture.id, status: 'delivering' }));
        return dispatch(deliverExport(files, target));
      }),
    );
    return outcome ?? dispatch(exportCapture(capture, target, signal));
  };
}

/** An error after a cancellation or a deletion is a consequence of it, not a failure. */
function recordExportError(
  captureId: string,
  error: unknown,
  signal: AbortSignal,
): AppThunk<Promise<JobOutcome>> {
  return async (_dispatch, _getState, { captureRepository }) => {
    const isCancelled = signal.aborted;
    const isDeleted = await captureRepository
      .updateCapture(captureId, { exportState: isCancelled ? 'none' : 'failed' })
      .then(async () => (await captureRepository.getCapture(captureId)) === null)
      // On a full disk the record stays `exporting`, which the next launch turns into `failed`.
      .catch(() => false);
    if (isCancelled || isDeleted) return { status: 'cancelled' };
    console.warn(`Export of captureId (${captureId}) failed`, error);
    return { status: 'failed', errorCode: getErrorCode(error) };
  };
}

/** Takes a job from `planning` to its outcome. It never rejects, so the queue always advances. */
export function runExportJob(
  { captureId, target }: ExportRequest,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const releaseWakeLock = services.keepAwake.acquireWakeLock();
    let capture: Capture | null = null;
    let outcome: JobOutcome = { status: 'cancelled' };
    try {
      capture = await dispatch(loadEditedCapture(captureId));
      if (capture) outcome = await dispatch(exportCapture(capture, target, signal));
    } catch (error) {
      outcome = await dispatch(recordExportError(captureId, error, signal));
    }
    releaseWakeLock();

    const result = ATTEMPT_RESULTS[outcome.status];
    if (result === 'failed' || result === 'blocked') {
      services.haptics.playHaptic('error');
      const isDetached = selectExportJob(getState(), captureId)?.isDetached;
      if (isDetached) dispatch(toastShown(strings.exporting.notCompleted));
    }
    if (capture) {
      const locked = outcome.status === 'locked';
      dispatch(exportAttemptEnded({ type: capture.type, locked, result }));
    }
    dispatch(jobEnded({ captureId, outcome }));
  };
}
