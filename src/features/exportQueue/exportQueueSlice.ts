import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CaptureType } from '@/domain/captureSettings';
import type { ErrorCode } from '@/domain/errors';
import { captureEdited } from '@/features/captures/captureEditsSlice';

export type ExportTarget = 'library' | 'share' | 'stories';

export interface ExportRequest {
  captureId: string;
  target: ExportTarget;
}

/** An outcome that waits for the user: a new request, an edit or a cancellation ends it. */
type UnresolvedOutcome =
  | { status: 'locked' | 'too-long' | 'denied' | 'gesture-required' }
  | { status: 'failed'; errorCode: ErrorCode };

export type JobOutcome = { status: 'completed' } | { status: 'cancelled' } | UnresolvedOutcome;

const RUNNING_STATUSES = ['planning', 'rendering', 'cancelling', 'delivering'] as const;

/**
 * queued → planning → rendering → delivering → an outcome. A reused file skips `rendering`, and
 * `cancelling` replaces `delivering`. A completed or cancelled job leaves the queue.
 */
type JobState = { status: 'queued' | (typeof RUNNING_STATUSES)[number] } | UnresolvedOutcome;

/** `isDetached`: the job's Review screen has closed, so it cannot wait for the user. */
export type ExportJob = ExportRequest & JobState & { isDetached: boolean };

interface ExportQueueState {
  /** In request order. A capture has at most one job, and at most one job is running. */
  jobs: ExportJob[];
  /** Of the running job. */
  progressPercent: number;
  /** The capture whose Save button shows its confirmation. */
  savedCaptureId: string | null;
}

const initialState: ExportQueueState = { jobs: [], progressPercent: 0, savedCaptureId: null };

const isJobRunning = (job: ExportJob) => RUNNING_STATUSES.some((status) => status === job.status);

export function isJobActive(job: ExportJob | undefined): boolean {
  return job !== undefined && (job.status === 'queued' || isJobRunning(job));
}

function findJob(state: ExportQueueState, captureId: string): ExportJob | undefined {
  return state.jobs.find((job) => job.captureId === captureId);
}

function removeJob(state: ExportQueueState, captureId: string) {
  if (findJob(state, captureId)) {
    state.jobs = state.jobs.filter((job) => job.captureId !== captureId);
  }
}

/** A file that is being delivered is already with the system, so its job runs to its end. */
function cancelJob(state: ExportQueueState, captureId: string) {
  const job = findJob(state, captureId);
  if (!job || !isJobRunning(job)) removeJob(state, captureId);
  else if (job.status !== 'delivering') job.status = 'cancelling';
}

export const exportQueueSlice = createSlice({
  name: 'exportQueue',
  initialState,
  reducers: {
    /** Ignored while the capture has an active job, so a double tap exports once. */
    exportRequested(state, { payload: { captureId, target } }: PayloadAction<ExportRequest>) {
      if (isJobActive(findJob(state, captureId))) return;
      removeJob(state, captureId);
      state.jobs.push({ captureId, target, status: 'queued', isDetached: false });
    },
    exportCancelled(state, { payload: captureId }: PayloadAction<string>) {
      cancelJob(state, captureId);
    },
    /** Review closed. A save continues, but a share sheet must not open over another screen. */
    exportDetached(state, { payload: captureId }: PayloadAction<string>) {
      const job = findJob(state, captureId);
      if (!job) return;
      job.isDetached = true;
      if (job.target !== 'library' || !isJobActive(job)) cancelJob(state, captureId);
    },
    jobAdvanced(
      state,
      action: PayloadAction<{ captureId: string; status: 'planning' | 'rendering' | 'delivering' }>,
    ) {
      const job = findJob(state, action.payload.captureId);
      if (job && job.status !== 'cancelling') job.status = action.payload.status;
      state.progressPercent = 0;
    },
    jobProgressed(state, action: PayloadAction<number>) {
      state.progressPercent = action.payload;
    },
    jobEnded(state, action: PayloadAction<{ captureId: string; outcome: JobOutcome }>) {
      const { captureId, outcome } = action.payload;
      const job = findJob(state, captureId);
      if (job?.target === 'library' && outcome.status === 'completed') {
        state.savedCaptureId = captureId;
      }
      const isResolved = outcome.status === 'completed' || outcome.status === 'cancelled';
      const isAbandoned = !job || job.isDetached || job.status === 'cancelling';
      if (isResolved || isAbandoned) removeJob(state, captureId);
      else Object.assign(job, outcome);
    },
    saveConfirmationExpired(state) {
      state.savedCaptureId = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(captureEdited, (state, { payload: { captureId } }) => {
      if (!isJobActive(findJob(state, captureId))) removeJob(state, captureId);
    });
  },
  selectors: {
    selectExportJob: findJob,
    selectExportJobs: (state) => state.jobs,
    selectExportProgressPercent: (state) => state.progressPercent,
    selectIsExporting: (state, captureId: string) => isJobActive(findJob(state, captureId)),
    selectIsSaveConfirmed: (state, captureId: string) => state.savedCaptureId === captureId,
    /** Undefined while a job is running. */
    selectNextExportJob: ({ jobs }) =>
      jobs.some(isJobRunning) ? undefined : jobs.find((job) => job.status === 'queued'),
  },
});

export interface ExportAttempt {
  type: CaptureType;
  /** Whether the tier blocked the export. */
  locked: boolean;
  result: 'success' | 'failed' | 'cancelled' | 'blocked';
}

/** Dispatched once for each job that started. */
export const exportAttemptEnded = createAction<ExportAttempt>('exportQueue/attemptEnded');

export const {
  exportCancelled,
  exportDetached,
  exportRequested,
  jobAdvanced,
  jobEnded,
  jobProgressed,
  saveConfirmationExpired,
} = exportQueueSlice.actions;
export const {
  selectExportJob,
  selectExportJobs,
  selectExportProgressPercent,
  selectIsExporting,
  selectIsSaveConfirmed,
  selectNextExportJob,
} = exportQueueSlice.selectors;
