import { pickEffectSettings } from '@/domain/effects';
import { createTaskQueue } from '@/domain/taskQueue';
import type { VisionInput } from '@/domain/vision';
import type { InferenceService } from '@/services/InferenceService';
import type { LivePreview } from '@/services/RenderService';

import { createOutputState, type OutputState } from './createOutputState';
import { createVisionClient } from './createVisionClient';
import { PREVIEW_STREAM_ID, type ExecuteCommand, type PreviewReport } from '../engine/engineTypes';

/** What the platform calls as its camera delivers frames. */
export interface PreviewEvents {
  /** Takes the result of `RenderEngine.renderPreviewFrame`. */
  handlePreviewReport(report: PreviewReport): void;
  handlePreviewError(error: unknown): void;
  /** Forgets the previous camera's frames. */
  resetPreview(): void;
}

export function createLivePreview(
  executeCommand: ExecuteCommand,
  inference: InferenceService,
): { preview: LivePreview; events: PreviewEvents; attachView: OutputState['attachView'] } {
  const state: OutputState = createOutputState((views) => {
    executeCommand('setViews', PREVIEW_STREAM_ID, views).catch(state.reportError);
  });
  const vision = createVisionClient(inference, () => {
    state.updateStatus({ isBackgroundOnlyAvailable: false });
  });
  const enqueueVisionTask = createTaskQueue();
  let resetCount = 0;

  async function runInference(input: VisionInput): Promise<void> {
    const initialResetCount = resetCount;
    const result = await enqueueVisionTask(() => vision.analyzeFrame(input));
    const currentResult = resetCount === initialResetCount ? result : null;
    await executeCommand('setVisionResult', PREVIEW_STREAM_ID, currentResult);
    if (vision.isAvailable()) await executeCommand('requestPreviewVisionInput');
  }

  return {
    attachView: state.attachView,
    preview: {
      ...state.output,
      setParameters({ effect, aspectRatio }) {
        executeCommand('setPreviewParameters', pickEffectSettings(effect), aspectRatio).catch(
          state.reportError,
        );
      },
      setTilt(tilt) {
        executeCommand('setPreviewTilt', tilt).catch(state.reportError);
      },
      getSnapshot: () => executeCommand('getPreviewSnapshot'),
    },
    events: {
      handlePreviewReport(report) {
        state.reportFrame(report);
        if (report.visionInput) runInference(report.visionInput).catch(state.reportError);
      },
      handlePreviewError: state.reportError,
      resetPreview() {
        resetCount++;
        state.updateStatus({ hasFrame: false, isPersonMissing: false, error: null });
        enqueueVisionTask(vision.close).catch(state.reportError);
        executeCommand('resetPreview').catch(state.reportError);
      },
    },
  };
}
