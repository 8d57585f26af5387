import { getErrorMessage } from '@/domain/errors';
import type { InferenceService } from '@/services/InferenceService';
import type { FrameHandle, RenderRequest } from '@/services/RenderService';

import type { ExecuteCommand } from '../engine/engineTypes';
import { isEffectVisible } from '../renderFrame';
import { createVisionClient } from './createVisionClient';

interface LoadedFrame {
  frame: FrameHandle;
  framingKey: string;
  /** `backgroundOnly` of the finished inference on this frame; null before it. */
  inferredBackgroundOnly: boolean | null;
}

/** Uploads each frame of a session once, and runs inference on it once. */
export interface SessionFrames {
  loadFrame(request: RenderRequest): Promise<void>;
  /** Starts inference on the loaded frame. Returns null if it is not needed or already runs. */
  startInference(request: RenderRequest): Promise<void> | null;
  /** Resolves when the engine has the result for the loaded frame. */
  completeInference(request: RenderRequest): Promise<void>;
  /** Makes the next `loadFrame` upload again. */
  invalidateFrame(): void;
  close(): void;
}

export function createSessionFrames(
  execute: ExecuteCommand,
  inference: InferenceService,
  streamId: number,
  onMaskUnavailable: () => void,
): SessionFrames {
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

  async function runInference(target: LoadedFrame, request: RenderRequest): Promise<void> {
    const needsPersonMask = request.effect.backgroundOnly;
    const picture = await execute('readVisionPicture', streamId);
    if (isClosed) return;
    const result = await vision.analyzeFrame({
      ...picture,
      timeMs: request.timeMs,
      needsPersonMask,
    });
    if (isClosed) return;
    await execute('setVisionResult', streamId, result);
    if (result) target.inferredBackgroundOnly = needsPersonMask;
  }

  function startInference(request: RenderRequest): Promise<void> | null {
    const { effect } = request;
    if (!loaded || loaded.inferredBackgroundOnly === effect.backgroundOnly) return null;
    if (runningInference || !isEffectVisible(effect) || !vision.isAvailable()) return null;
    runningInference = runInference(loaded, request).finally(() => {
      runningInference = null;
    });
    return runningInference;
  }

  return {
    async loadFrame({ frame, framing: { cropRect, isMirrored } }) {
      const framing = { cropRect, isMirrored };
      const framingKey = JSON.stringify(framing);
      const isUploaded = loaded?.frame === frame;
      if (isUploaded && loaded?.framingKey === framingKey) return;
      loaded = null;
      // A handle can have methods, which cannot cross threads.
      const { width, height, payload } = frame;
      await execute('setFrame', streamId, isUploaded ? null : { width, height, payload }, framing);
      loaded = { frame, framingKey, inferredBackgroundOnly: null };
    },
    startInference,
    async completeInference(request) {
      await runningInference;
      await startInference(request);
      // Without the mask, the file would silently have the effect on the person too.
      if (maskError && request.effect.backgroundOnly) throw maskError;
    },
    invalidateFrame() {
      loaded = null;
    },
    close() {
      isClosed = true;
      vision.close();
    },
  };
}
