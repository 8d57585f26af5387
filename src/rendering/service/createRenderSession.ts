import { pickEffectSettings } from '@/domain/effects';
import { createTaskQueue } from '@/domain/taskQueue';
import type { InferenceService } from '@/services/InferenceService';
import type { RenderRequest, RenderSession, RenderSessionOptions } from '@/services/RenderService';

import { createOutputState, type OutputState } from './createOutputState';
import { createSessionFrames } from './createSessionFrames';
import type { ExecuteCommand, FrameParameters } from '../engine/engineTypes';

/** Longer than a video frame, so that playback supersedes a redraw instead of adding to it. */
const REDRAW_DELAY_MS = 40;

export interface SessionController {
  session: RenderSession;
  attachView: OutputState['attachView'];
  /** Uploads and presents the last frame again. */
  restoreFrame(): void;
}

interface SessionDependencies {
  executeCommand: ExecuteCommand;
  inference: InferenceService;
  streamId: number;
  onClose(): void;
}

function pickFrameParameters(request: RenderRequest): FrameParameters {
  const { effect, timeMs, tilt, hasWatermark } = request;
  return { effect: pickEffectSettings(effect), timeMs, tilt, hasWatermark };
}

export function createRenderSession(
  { executeCommand, inference, streamId, onClose }: SessionDependencies,
  options: RenderSessionOptions,
): SessionController {
  const enqueueTask = createTaskQueue();
  let presentedRequest: RenderRequest | null = null;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;
  let hasViews = false;
  let closing: Promise<void> | null = null;

  const state: OutputState = createOutputState((views) => {
    hasViews = views.length > 0;
    if (!closing)
      executeCommand('setViews', streamId, views).then(scheduleRedraw, state.reportError);
  });
  const frames = createSessionFrames({ executeCommand, inference, streamId, options }, () => {
    state.updateStatus({ isBackgroundOnlyAvailable: false });
  });
  executeCommand('openStream', streamId, options).catch(state.reportError);

  /** A photo is presented once, but its views and its inference result can arrive later. */
  function scheduleRedraw(): void {
    clearTimeout(redrawTimer);
    if (closing) return;
    const delayMs = state.output.getStatus().hasFrame ? REDRAW_DELAY_MS : 0;
    redrawTimer = setTimeout(() => {
      enqueueTask(async () => {
        if (presentedRequest) await presentFrame(presentedRequest);
      }).catch(state.reportError);
    }, delayMs);
  }

  async function presentFrame(request: RenderRequest): Promise<void> {
    clearTimeout(redrawTimer);
    presentedRequest = request;
    await frames.loadFrame(request);
    // Without its first mask, the effect would flash over the person.
    if (request.effect.backgroundOnly && !state.output.getStatus().hasFrame) {
      await frames.startInference(request);
    }
    // A frame that precedes the first view is not on screen until the redraw.
    const isVisible = hasViews;
    const report = await executeCommand('presentFrame', streamId, pickFrameParameters(request));
    const isReady = state.output.getStatus().hasFrame || !report.needsRedraw;
    if (isVisible && isReady) state.reportFrame(report);
    if (report.needsRedraw) scheduleRedraw();
    frames.startInference(request)?.then(scheduleRedraw, state.reportError);
  }

  async function prepareExport(request: RenderRequest): Promise<FrameParameters> {
    await frames.loadFrame(request);
    await frames.completeInference(request);
    return pickFrameParameters(request);
  }

  return {
    attachView: state.attachView,
    restoreFrame() {
      frames.invalidateFrame();
      scheduleRedraw();
    },
    session: {
      ...state.output,
      presentFrame: (request) =>
        enqueueTask(() => presentFrame(request)).catch((error: unknown) => {
          state.reportError(error);
          throw error;
        }),
      prefetchFrame: (request) => enqueueTask(() => frames.prefetchFrame(request)),
      renderVideoFrame: (request, { width, height }) =>
        enqueueTask(async () =>
          executeCommand('renderVideoFrame', streamId, await prepareExport(request), {
            width,
            height,
          }),
        ),
      encodeImage: (request, { width, height }, format) =>
        enqueueTask(async () =>
          executeCommand(
            'encodeImage',
            streamId,
            await prepareExport(request),
            { width, height },
            format,
          ),
        ),
      close() {
        clearTimeout(redrawTimer);
        closing ??= enqueueTask(async () => {
          onClose();
          await Promise.all([frames.close(), executeCommand('closeStream', streamId)]);
        });
        return closing;
      },
    },
  };
}
