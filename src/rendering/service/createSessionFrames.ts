import { getErrorMessage } from '@/domain/errors';
import type { Framing } from '@/domain/geometry';
import { createTaskQueue } from '@/domain/taskQueue';
import type { VisionResult } from '@/domain/vision';
import type { InferenceService } from '@/services/InferenceService';
import type { FrameHandle, RenderRequest, RenderSessionOptions } from '@/services/RenderService';

import type { ExecuteCommand, VisionPicture } from '../engine/engineTypes';
import { isEffectVisible, needsScreenInference } from '../renderFrame';
import { createVisionClient } from './createVisionClient';

interface LoadedFrame {
  frame: FrameHandle;
  framingKey: string;
  /** `backgroundOnly` of the finished inference on this frame; null before it. */
  inferredBackgroundOnly: boolean | null;
  prefetchedInference?: { backgroundOnly: boolean; result: Promise<VisionResult | null> };
}

interface FramesDependencies {
  executeCommand: ExecuteCommand;
  inference: InferenceService;
  /** Positive. */
  streamId: number;
  options: RenderSessionOptions;
}

/** Uploads each frame of a session once, and runs inference on it once. */
export interface SessionFrames {
  loadFrame(request: RenderRequest): Promise<void>;
  /** See `RenderSession.prefetchFrame`. */
  prefetchFrame(request: RenderRequest): Promise<void>;
  /** Starts inference on the loaded frame. Returns null if it is not needed or already runs. */
  startInference(request: RenderRequest): Promise<void> | null;
  /** Resolves when the engine has the result for the loaded frame. */
  completeInference(request: RenderRequest): Promise<void>;
  /** Makes the next `loadFrame` upload again. */
  invalidateFrame(): void;
  close(): Promise<void>;
}

function pickFraming({ framing: { cropRect, isMirrored } }: RenderRequest): Framing {
  return { cropRect, isMirrored };
}

export function createSessionFrames(
  { executeCommand, inference, streamId, options }: FramesDependencies,
  onMaskUnavailable: () => void,
): SessionFrames {
  const enqueueVisionTask = createTaskQueue();
  // A second stream holds the prefetched frame.
  const prefetchStreamId = -streamId;
  let prefetchStreamOpening: Promise<void> | undefined;
  let prefetched: LoadedFrame | null = null;
  let loaded: LoadedFrame | null = null;
  let runningInference: Promise<void> | null = null;
  let maskError: Error | null = null;
  let isClosed = false;
  const vision = createVisionClient(inference, (cause) => {
    if (isClosed) return;
    maskError = new Error(`backgroundOnly needs a person mask: ${getErrorMessage(cause)}`, {
      cause,
    });
    onMaskUnavailable();
  });

  function analyzePicture(picture: VisionPicture, { timeMs, effect }: RenderRequest) {
    const input = { ...picture, timeMs, needsPersonMask: effect.backgroundOnly };
    return enqueueVisionTask(async () => (isClosed ? null : vision.analyzeFrame(input)));
  }

  async function runInference(target: LoadedFrame, request: RenderRequest): Promise<void> {
    const { backgroundOnly } = request.effect;
    const result = await (target.prefetchedInference?.backgroundOnly === backgroundOnly
      ? target.prefetchedInference.result
      : analyzePicture(await executeCommand('readVisionPicture', streamId), request));
    if (isClosed) return;
    await executeCommand('setVisionResult', streamId, result);
    if (result) target.inferredBackgroundOnly = backgroundOnly;
  }

  function startInference(request: RenderRequest): Promise<void> | null {
    const { effect } = request;
    if (!loaded || loaded.inferredBackgroundOnly === effect.backgroundOnly) return null;
    if (runningInference || !needsScreenInference(effect) || !vision.isAvailable()) return null;
    runningInference = runInference(loaded, request).finally(() => {
      runningInference = null;
    });
    return runningInference;
  }

  async function setFrame(
    targetStreamId: number,
    request: RenderRequest,
    isUploaded: boolean,
  ): Promise<LoadedFrame> {
    const { frame } = request;
    const framing = pickFraming(request);
    // A handle can have methods, which cannot cross threads.
    const { width, height, payload } = frame;
    await executeCommand(
      'setFrame',
      targetStreamId,
      isUploaded ? null : { width, height, payload },
      framing,
    );
    return { frame, framingKey: JSON.stringify(framing), inferredBackgroundOnly: null };
  }

  async function loadPrefetchedFrame(): Promise<void> {
    await executeCommand('swapFrames', streamId, prefetchStreamId);
    loaded = prefetched;
    prefetched = null;
  }

  return {
    async loadFrame(request) {
      if (prefetched?.frame === request.frame) await loadPrefetchedFrame();
      const isUploaded = loaded?.frame === request.frame;
      if (isUploaded && loaded?.framingKey === JSON.stringify(pickFraming(request))) return;
      loaded = null;
      loaded = await setFrame(streamId, request, isUploaded);
    },
    async prefetchFrame(request) {
      if ((prefetched ?? loaded)?.frame === request.frame) return;
      if (prefetched) await loadPrefetchedFrame();
      await (prefetchStreamOpening ??= executeCommand('openStream', prefetchStreamId, options));
      const target = (prefetched = await setFrame(prefetchStreamId, request, false));
      if (!isEffectVisible(request.effect) || !vision.isAvailable()) return;
      const result = analyzePicture(
        await executeCommand('readVisionPicture', prefetchStreamId),
        request,
      );
      target.prefetchedInference = { backgroundOnly: request.effect.backgroundOnly, result };
    },
    startInference,
    async completeInference(request) {
      if (!isEffectVisible(request.effect)) return;
      await runningInference;
      await startInference(request);
      // Without the mask, the file would silently have the effect on the person too.
      if (maskError && request.effect.backgroundOnly) throw maskError;
    },
    invalidateFrame() {
      loaded = null;
      prefetched = null;
    },
    async close() {
      isClosed = true;
      vision.close();
      if (prefetchStreamOpening) await executeCommand('closeStream', prefetchStreamId);
    },
  };
}
