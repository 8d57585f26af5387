import { captureRecordChanged } from '@/features/captures/capturesApi';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import type { StartListening } from '@/store/types';

import {
  exportCancelled,
  exportRequested,
  jobAdvanced,
  jobEnded,
  saveConfirmationExpired,
  selectExportJobs,
  selectNextExportJob,
} from './exportQueueSlice';
import { runExportJob } from './runExportJob';

const SAVE_CONFIRMATION_DURATION_MS = 1500;

export function addExportQueueListeners(startListening: StartListening): void {
  let runningJobController: AbortController | undefined;

  startListening({
    predicate: (_action, state) => selectNextExportJob(state) !== undefined,
    async effect(_action, { dispatch, getState }) {
      // A nested dispatch can have started the job since the predicate's state.
      const job = selectNextExportJob(getState());
      if (!job) return;
      runningJobController = new AbortController();
      dispatch(jobAdvanced({ captureId: job.captureId, status: 'planning' }));
      await dispatch(runExportJob(job, runningJobController.signal));
    },
  });

  startListening({
    predicate: (_action, state) =>
      selectExportJobs(state).some((job) => job.status === 'cancelling'),
    effect: () => runningJobController?.abort(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectTier(state) === 'pro' && selectTier(previousState) === 'free',
    effect(_action, { dispatch, getState }) {
      for (const job of selectExportJobs(getState())) {
        if (job.status === 'locked') dispatch(exportRequested(job));
      }
    },
  });

  startListening({
    actionCreator: jobEnded,
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(SAVE_CONFIRMATION_DURATION_MS);
      dispatch(saveConfirmationExpired());
    },
  });

  startListening({
    actionCreator: captureRecordChanged,
    async effect({ payload: changedId }, { dispatch, getState, extra }) {
      for (const { captureId } of selectExportJobs(getState())) {
        if (changedId !== null && changedId !== captureId) continue;
        const isDeleted = (await extra.captureRepository.getCapture(captureId)) === null;
        if (isDeleted) dispatch(exportCancelled(captureId));
      }
    },
  });
}
