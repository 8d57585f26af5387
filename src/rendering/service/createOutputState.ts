import { createEmitter, type Unsubscribe } from '@/domain/emitter';
import { AppError, getErrorMessage } from '@/domain/errors';
import type { RenderOutput, RenderStatus } from '@/services/RenderService';

import type { FrameReport, ViewDescription } from '../engine/engineTypes';

/** The status and the attached views of the preview or of one session. */
export interface OutputState {
  output: RenderOutput;
  updateStatus(changes: Partial<RenderStatus>): void;
  reportFrame(report: FrameReport): void;
  reportError(error: unknown): void;
  attachView(view: ViewDescription): Unsubscribe;
}

export function createOutputState(onViewsChange: (views: ViewDescription[]) => void): OutputState {
  const statusChanges = createEmitter();
  const views = new Set<ViewDescription>();
  let isViewChangePending = false;
  let status: RenderStatus = {
    hasFrame: false,
    isPersonMissing: false,
    isBackgroundOnlyAvailable: true,
    error: null,
  };

  function updateStatus(changes: Partial<RenderStatus>): void {
    const keys = Object.keys(changes) as (keyof RenderStatus)[];
    if (keys.every((key) => changes[key] === status[key])) return;
    status = { ...status, ...changes };
    statusChanges.emit();
  }

  /** The grid attaches all its tiles at once, which should cause one update. */
  function scheduleViewChange(): void {
    if (isViewChangePending) return;
    isViewChangePending = true;
    queueMicrotask(() => {
      isViewChangePending = false;
      onViewsChange([...views]);
    });
  }

  return {
    output: { getStatus: () => status, subscribeToStatus: statusChanges.subscribe },
    updateStatus,
    reportFrame({ isPersonMissing }) {
      updateStatus({ hasFrame: true, isPersonMissing, error: null });
    },
    reportError(cause) {
      const message = getErrorMessage(cause);
      // A failure that repeats on every frame must not cause a React render on every frame.
      if (message === status.error?.message) return;
      const isKnown = cause instanceof AppError;
      updateStatus({
        error: isKnown ? cause : new AppError('graphics-unavailable', message, { cause }),
      });
    },
    attachView(view) {
      views.add(view);
      scheduleViewChange();
      return () => {
        views.delete(view);
        scheduleViewChange();
      };
    },
  };
}
