import type { Frame, RuntimeThread } from 'react-native-vision-camera';

import type { Size } from '@/domain/geometry';
import type { ViewDescription } from '@/rendering/engine/engineTypes';
import { createRenderCore } from '@/rendering/service/createRenderCore';
import type { InferenceService } from '@/services/InferenceService';
import type { RenderOutput, RenderService } from '@/services/RenderService';

import { createCommandExecutor } from './createCommandExecutor';
import {
  createRenderThread,
  type RenderThread,
  type RenderThreadOptions,
} from './createRenderThread';
import type { RenderLibraries } from './RenderLibraries';
import type { FrameSink } from '../camera/FrameSink';

declare global {
  /** Defined on the render runtime only. A global is the only state that outlives a worklet call. */
  var renderThread: RenderThread;
}

export interface NativeRenderService extends RenderService {
  frameSink: FrameSink;
  /** `view.viewId` is the `nativeId` of a `SkiaPictureView`. Returns the detach function. */
  attachView(output: RenderOutput, view: ViewDescription, sizePoints: Size): () => void;
}

export function createNativeRenderService(
  { skia, skiaViewApi, worklets, cameraThreads }: RenderLibraries,
  inference: InferenceService,
  randomSeed: number,
): NativeRenderService {
  const { runOnRuntimeAsync, scheduleOnRuntime } = worklets;
  const { scheduleOnRN, scheduleOnRuntimeWithId, UIRuntimeId } = worklets;
  const runtime = worklets.createWorkletRuntime({ name: 'render', enableEventLoop: false });
  const isPreviewBusy = worklets.createSynchronizable(false);
  const threadOptions: RenderThreadOptions = {
    libraries: { skia, skiaViewApi, scheduleOnRN, scheduleOnRuntimeWithId, UIRuntimeId },
    randomSeed,
    isPreviewBusy,
    onPreviewReport: (report) => core.handlePreviewReport(report),
    onPreviewError: (error) => core.handlePreviewError(error),
  };
  // A runtime's `initializer` would run on the calling thread, not on the runtime's own.
  scheduleOnRuntime(runtime, () => {
    'worklet';
    globalThis.renderThread = createRenderThread(threadOptions);
  });

  const core = createRenderCore(createCommandExecutor({ skia, worklets }, runtime), inference);
  // A worklet runtime is destroyed once JavaScript no longer refers to it.
  const cameraRuntimes: RuntimeThread[] = [];

  const setCameraStream = (cameraStream: RenderThread['cameraStream']) =>
    runOnRuntimeAsync(runtime, () => {
      'worklet';
      globalThis.renderThread.cameraStream = cameraStream;
    });

  function setViewSize(viewId: number, size: Size | null) {
    scheduleOnRuntime(runtime, () => {
      'worklet';
      if (size) globalThis.renderThread.viewSizes.set(viewId, size);
      else globalThis.renderThread.viewSizes.delete(viewId);
    });
  }

  /** Runs on the camera's queue, whose thread changes on iOS, so it only forwards the frame. */
  function forwardFrame(frame: Frame) {
    'worklet';
    if (isPreviewBusy.getBlocking()) {
      frame.dispose();
      return;
    }
    isPreviewBusy.setBlocking(true);
    // A captured worklet cannot be forwarded, so this one is inline.
    scheduleOnRuntime(runtime, () => {
      'worklet';
      globalThis.renderThread.handleCameraFrame(frame);
    });
  }

  return {
    ...core.service,
    frameSink: {
      attachOutput(output) {
        const cameraRuntime = cameraThreads.createRuntimeForThread(output.thread);
        cameraRuntime.setOnFrameCallback(output, forwardFrame);
        cameraRuntimes.push(cameraRuntime);
      },
      startStream(cameraStream) {
        core.resetPreview();
        void setCameraStream(cameraStream);
      },
      stopStream: () => setCameraStream(null),
    },
    attachView(output, view, sizePoints) {
      setViewSize(view.viewId, sizePoints);
      const detachView = core.attachView(output, view);
      return () => {
        detachView();
        setViewSize(view.viewId, null);
      };
    },
  };
}
